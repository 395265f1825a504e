import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { countDaysBetween } from "@/domain/calendar/calendarDate";
import { type Grade, gradeCard, GRADES } from "@/domain/scheduling";
import type { Card, Exam } from "@/domain/study/types";
import { useToday } from "@/stores";
import { radii, spacing, useTheme } from "@/theme";

import { GRADE_BUTTON_HEIGHT, GRADE_TONES } from "./gradeStyle";

interface GradeButtonsProps {
  readonly card: Card;
  readonly exam: Exam | null;
  readonly isPractice: boolean;
  readonly onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, exam, isPractice, onGrade }: GradeButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { tones, isLargeText } = useTheme();
  const today = useToday();

  function describeInterval(grade: Grade): string {
    if (isPractice) {
      return t(`review.interval.${grade === "again" ? "practiceAgain" : "practiceDone"}`);
    }
    const { state, dueAt } = gradeCard(card, grade, { today, examDate: exam?.examDate ?? null });
    if (state === "done") return t("review.interval.done");
    if (dueAt <= today) return t("review.interval.today");
    return t("review.interval.days", { count: countDaysBetween(today, dueAt) });
  }

  return (
    <View style={styles.row}>
      {GRADES.map((grade) => {
        const { fill, text } = tones[GRADE_TONES[grade]];
        const name = t(`review.grades.${grade}`);
        const interval = describeInterval(grade);
        return (
          <Touchable
            key={grade}
            aria-label={t("review.gradeLabel", { grade: name, interval })}
            onPress={() => onGrade(grade)}
            style={[styles.button, { backgroundColor: fill }]}
          >
            <Text variant={isLargeText ? "smallLabel" : "label"} style={{ color: text }}>
              {name}
            </Text>
            <Text variant="caption" isCentered style={{ color: text }}>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: GRADE_BUTTON_HEIGHT,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
