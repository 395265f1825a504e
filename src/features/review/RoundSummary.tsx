import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge, Button, Text } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { countFirstGrades, GRADES } from "@/domain/scheduling";
import type { Study } from "@/domain/study/types";
import { spacing } from "@/theme";

import { CardStackIllustration } from "./CardStackIllustration";
import { GRADE_TONES } from "./gradeStyle";
import { useNextReviewMessage } from "./useNextReviewMessage";
import type { ReviewSession } from "./useReviewSession";

interface RoundSummaryProps {
  readonly study: Study;
  readonly session: ReviewSession;
  readonly isPractice: boolean;
}

export function RoundSummary({ study, session, isPractice }: RoundSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextReviewMessage = useNextReviewMessage(study);
  const { round, remainingCount } = session;
  const hasNextRound = remainingCount > 0;
  const finalTitleKey = isPractice ? "practiceTitle" : "title";
  const finalMessage = isPractice ? t("review.summary.practiceNote") : nextReviewMessage;
  const reviewedCount = Object.keys(round.firstGradeByCardId).length;

  return (
    <EmptyState
      picture={<CardStackIllustration mark="check" />}
      title={t(`review.summary.${hasNextRound ? "roundTitle" : finalTitleKey}`)}
      message={t("review.summary.reviewed", { count: reviewedCount })}
    >
      <View style={styles.grades}>
        {GRADES.map((grade) => (
          <Badge
            key={grade}
            tone={GRADE_TONES[grade]}
            label={t("review.summary.gradeCount", {
              grade: t(`review.grades.${grade}`),
              count: countFirstGrades(round, grade),
            })}
          />
        ))}
      </View>
      <Text isCentered style={styles.outlook}>
        {hasNextRound ? t("review.summary.remaining", { count: remainingCount }) : finalMessage}
      </Text>
      {hasNextRound && (
        <Button label={t("review.summary.nextRound")} onPress={session.startNextRound} />
      )}
      <Button
        label={t("common.done")}
        variant={hasNextRound ? "plain" : "primary"}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  grades: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
  outlook: { paddingVertical: spacing.md },
});
