import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, shadows, spacing, useTheme } from "@/theme";

import { Icon } from "./Icon";
import { Radio } from "./Radio";
import type { SelectProps } from "./selectProps";
import { Text } from "./Text";

const THUMB_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Radio
            key={option.value}
            label={
              option.isLocked ? t("common.lockedLabel", { label: option.label }) : option.label
            }
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.isLocked && (
                <Icon name="lock-closed" size={13} color={colors.textSecondary} />
              )}
              <Text
                variant="smallLabel"
                color={isSelected ? "text" : "textSecondary"}
                isCentered
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Radio>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { flexDirection: "row", borderRadius: radii.button, backgroundColor: colors.fill },
  target: { flex: 1, padding: THUMB_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.button - THUMB_INSET,
  },
  selectedSegment: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: shadows.control,
  },
  label: { flexShrink: 1 },
}));
