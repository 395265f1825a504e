import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/primitives";
import type { HighlightTag } from "@/domain/study/types";

import { TAG_ICONS } from "./tagIcons";

export function TagBadge({ tag }: { readonly tag: HighlightTag }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`highlights.tags.${tag}`)} tone={tag} icon={TAG_ICONS[tag]} />;
}
