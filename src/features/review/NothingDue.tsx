import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import type { Study } from "@/domain/study/types";

import { CardStackIllustration } from "./CardStackIllustration";
import { useNextReviewMessage } from "./useNextReviewMessage";

interface NothingDueProps {
  readonly study: Study;
  readonly onPractise: () => void;
}

export function NothingDue({ study, onPractise }: NothingDueProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useNextReviewMessage(study);
  const hasCards = study.cards.length > 0;
  return (
    <EmptyState
      picture={<CardStackIllustration mark={hasCards ? "moon" : "question"} />}
      title={t(`review.${hasCards ? "nothingDue" : "noCards"}.title`)}
      message={message}
    >
      <Button label={t("common.done")} onPress={() => navigation.goBack()} />
      {hasCards && <Button label={t("review.practiseAll")} variant="plain" onPress={onPractise} />}
    </EmptyState>
  );
}
