import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { createStylesHook, radii, spacing } from "@/theme";

import { playHaptic } from "./haptics";
import type { SelectProps } from "./selectProps";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Pill filters in a row that scrolls sideways. It spans the screen and supplies the margins. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function revealChip(x: number): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, x - spacing.xxl * 2), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onLayout={({ nativeEvent }) => isSelected && revealChip(nativeEvent.layout.x)}
              onPress={() => {
                playHaptic();
                onChange(option.value);
              }}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  variant="smallLabel"
                  color={isSelected ? "onPrimary" : "text"}
                  numberOfLines={1}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.screen },
  target: { justifyContent: "center" },
  chip: {
    maxWidth: 240,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
