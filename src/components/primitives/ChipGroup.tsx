import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { createStylesHook, radii, spacing } from "@/theme";

import { Radio } from "./Radio";
import type { SelectOption, SelectProps } from "./selectProps";
import { Text } from "./Text";

/** Pill filters in a row that scrolls sideways. It spans the screen and supplies the margins. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);

  function revealSelectedChip(): void {
    if (!rowRef.current) return;
    selectedChipRef.current?.measureLayout(rowRef.current, (x) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, x - spacing.xxl * 2) }),
    );
  }

  function renderChip(option: SelectOption<Value>): ReactNode {
    const isSelected = option.value === value;
    return (
      <Radio
        key={option.value}
        label={option.label}
        isSelected={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <Text variant="smallLabel" color={isSelected ? "onPrimary" : "text"} numberOfLines={1}>
            {option.label}
          </Text>
        </View>
        {isSelected && (
          <View
            ref={selectedChipRef}
            onLayout={revealSelectedChip}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Radio>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={rowRef} role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(renderChip)}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.screen },
  target: { justifyContent: "center" },
  chip: {
    maxWidth: isLargeText ? 280 : 240,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
