import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconButton, Text } from "@/components/primitives";
import { Banner, SectionLabel } from "@/components/shared";
import type { DailyPlan } from "@/domain/plan";
import type { Exam } from "@/domain/study/types";
import { formatCalendarDate } from "@/i18n/formatCalendarDate";
import { useToday } from "@/stores";
import { spacing } from "@/theme";

interface ExamHeaderProps {
  readonly exam: Exam | null;
  readonly plan: DailyPlan;
  readonly onPickDate: () => void;
  readonly onClearDate: () => void;
}

export function ExamHeader({ exam, plan, onPickDate, onClearDate }: ExamHeaderProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (!exam || plan.daysUntilExam === null) {
    return (
      <>
        <Text role="heading" variant="heading">
          {t("study.exam.none")}
        </Text>
        <Button label={t("study.exam.set")} icon="calendar-outline" onPress={onPickDate} />
      </>
    );
  }

  const endStatus =
    plan.status === "examToday" || plan.status === "examPassed" ? plan.status : null;
  const isThisYear = exam.examDate.slice(0, 4) === today.slice(0, 4);
  const dateFormat = t(`study.exam.${isThisYear ? "dateFormat" : "dateFormatWithYear"}`);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.date}>
          <SectionLabel>
            {endStatus
              ? t(`study.exam.${endStatus}`)
              : t("study.exam.countdown", { count: plan.daysUntilExam })}
          </SectionLabel>
          <Text variant="heading">{formatCalendarDate(exam.examDate, dateFormat)}</Text>
        </View>
        {!endStatus && (
          <IconButton
            icon="create-outline"
            color="primary"
            label={t("study.exam.change")}
            onPress={onPickDate}
            style={styles.editButton}
          />
        )}
      </View>
      {plan.status === "reviewOnly" && (
        <Banner icon="albums-outline" message={t("study.exam.reviewOnly")} />
      )}
      {endStatus && (
        <>
          <Text variant="secondary" color="textSecondary">
            {t(`study.exam.${endStatus}Message`)}
          </Text>
          <View style={styles.actions}>
            <Button
              label={t("study.exam.setNew")}
              size="compact"
              onPress={onPickDate}
              style={styles.action}
            />
            <Button
              label={t("study.exam.clear")}
              variant="neutral"
              size="compact"
              onPress={onClearDate}
              style={styles.action}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  date: { flex: 1, gap: 2 },
  editButton: { marginRight: -spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  action: { flexGrow: 1 },
});
