import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Screen, TabHeader } from "@/components/shared";
import { useLibrary } from "@/stores";

export function ShelfScreen(): ReactNode {
  const { t } = useTranslation();
  const documents = useLibrary((library) => library.documents);
  return (
    <Screen header={<TabHeader title={t("app.tabs.Shelf")} />}>
      {documents.map(({ id, title }) => (
        <ListRow key={id} title={title} />
      ))}
    </Screen>
  );
}
