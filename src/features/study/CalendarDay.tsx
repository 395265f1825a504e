import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import type { PlanDayKind } from "@/domain/plan";
import { formatCalendarDate } from "@/i18n/formatCalendarDate";
import { fontFamilies, useTheme } from "@/theme";

import { getPlanDayColors } from "./planDayColors";

interface CalendarDayProps {
  readonly date: CalendarDate;
  readonly kind: PlanDayKind | null;
  readonly today: CalendarDate;
  /** Names the month above the number, where a page runs into the next month. */
  readonly showsMonth: boolean;
  readonly onSelect?: (date: CalendarDate) => void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  kind,
  today,
  showsMonth,
  onSelect,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { colors, isLargeText } = theme;
  const isToday = date === today;
  const isAvailable = onSelect !== undefined && date >= today;
  const { fill, text } = kind
    ? getPlanDayColors(theme, kind)
    : { fill: "transparent", text: isAvailable ? colors.text : colors.textSecondary };
  const label = [
    formatCalendarDate(date, t("study.calendar.dayFormat")),
    isToday && t("study.calendar.today"),
    kind && t(`study.calendar.kinds.${kind}`),
  ]
    .filter(Boolean)
    .join(", ");

  const content = (
    <View
      style={[styles.day, { backgroundColor: fill, borderColor: isToday ? colors.primary : fill }]}
    >
      {showsMonth && (
        <Text variant="badge" style={[styles.month, { color: text }]}>
          {formatCalendarDate(date, t("study.calendar.shortMonthFormat"))}
        </Text>
      )}
      <Text
        variant={isLargeText ? "badge" : "smallLabel"}
        numberOfLines={1}
        style={[
          { color: text },
          !kind && !isToday && styles.plainNumber,
          kind === "reviewOnly" && styles.underlined,
          onSelect && date < today && styles.past,
        ]}
      >
        {formatCalendarDate(date, "d")}
      </Text>
    </View>
  );

  if (onSelect) {
    return (
      <Touchable aria-label={label} onPress={() => onSelect(date)} style={styles.cell}>
        {content}
      </Touchable>
    );
  }
  const accessibilityProps = kind
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={styles.cell}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1 },
  day: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 36,
    margin: 2,
    borderWidth: 2,
    borderRadius: 10,
  },
  // A fixed size: the cell cannot grow with the system font, and its label names the month.
  month: { fontSize: 10, lineHeight: 12 },
  plainNumber: { fontFamily: fontFamilies.sans },
  underlined: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
  past: { textDecorationLine: "line-through" },
});
