import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import type { PlanDayKind } from "@/domain/plan";
import { fontFamilies, useTheme } from "@/theme";

import { getPlanDayColors } from "./planDayColors";

interface CalendarDayProps {
  readonly date: CalendarDate;
  readonly kind: PlanDayKind | null;
  readonly today: CalendarDate;
  readonly label: string;
  /** Shown above the number, where a page runs into the next month. */
  readonly monthName: string | null;
  readonly onSelect?: (date: CalendarDate) => void;
}

export function CalendarDay({
  date,
  kind,
  today,
  label,
  monthName,
  onSelect,
}: CalendarDayProps): ReactNode {
  const theme = useTheme();
  const { colors, isLargeText } = theme;
  const isToday = date === today;
  const isAvailable = onSelect !== undefined && date >= today;
  const { fill, text } = kind
    ? getPlanDayColors(theme, kind)
    : { fill: "transparent", text: isAvailable ? colors.text : colors.textSecondary };

  const dayStyle = [
    styles.day,
    { backgroundColor: fill, borderColor: isToday ? colors.primary : fill },
  ];
  const content = (
    <>
      {monthName !== null && (
        <Text variant="badge" style={[styles.month, { color: text }]}>
          {monthName}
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
        {Number(date.slice(-2))}
      </Text>
    </>
  );

  if (onSelect) {
    return (
      <Touchable aria-label={label} onPress={() => onSelect(date)} style={styles.cell}>
        <View style={dayStyle}>{content}</View>
      </Touchable>
    );
  }
  const accessibilityProps = kind
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[dayStyle, styles.cell]}>
      {content}
    </View>
  );
}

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
