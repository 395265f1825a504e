import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { createStylesHook, radii, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

type Direction = -1 | 1;

interface StepperProps {
  /** Completes the accessible names "Decrease …" and "Increase …". */
  readonly label: string;
  readonly value: number;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly onChange: (value: number) => void;
  readonly formatValue?: (value: number) => string;
  readonly unit?: string;
}

/** Minus and plus buttons around a value. Holding a button repeats it. */
export function Stepper({
  label,
  value,
  range,
  onChange,
  formatValue = String,
  unit,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);

  function applyStep(direction: Direction): void {
    // Rounding removes the binary error of fractional steps such as 0.1.
    const steppedValue = Number((value + direction * range.step).toFixed(2));
    const nextValue = Math.min(range.max, Math.max(range.min, steppedValue));
    // A button that becomes disabled at its limit reports no release.
    if (nextValue === range.min || nextValue === range.max) setHeldDirection(null);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (heldDirection === null) return;
    const timer = setInterval(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [heldDirection]);

  function renderButton(direction: Direction): ReactNode {
    const isIncrease = direction === 1;
    return (
      <IconButton
        icon={isIncrease ? "add" : "remove"}
        iconSize={20}
        label={t(isIncrease ? "common.increase" : "common.decrease", { label })}
        isDisabled={isIncrease ? value >= range.max : value <= range.min}
        delayLongPress={REPEAT_DELAY_MS}
        onPress={() => applyStep(direction)}
        onLongPress={() => {
          setHeldDirection(direction);
          applyStep(direction);
        }}
        onPressOut={() => setHeldDirection(null)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <Text variant="label" isCentered style={styles.value}>
        {formatValue(value)}
        {unit !== undefined && <Text variant="smallLabel" color="textSecondary">{` ${unit}`}</Text>}
      </Text>
      {renderButton(1)}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  value: {
    flexShrink: 1,
    minWidth: 44,
    paddingHorizontal: spacing.xs,
    fontVariant: ["tabular-nums"],
  },
}));
