import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/primitives";
import { useTheme } from "@/theme";

import type { Player } from "../playback/Player";

const LEAD_IN_SECONDS = 3;

/** Counts down from its mounting and then starts `player`. A press cancels the lead-in. */
export function LeadInButton({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [seconds, setSeconds] = useState(LEAD_IN_SECONDS);

  useEffect(() => {
    const timer = setTimeout(() => (seconds > 1 ? setSeconds(seconds - 1) : player.play()), 1000);
    return () => clearTimeout(timer);
  }, [player, seconds]);

  return (
    <Button
      label={t(`reader.playback.${isLargeText ? "shortLeadIn" : "leadIn"}`, { seconds })}
      accessibilityLabel={t("reader.playback.leadInLabel", { seconds })}
      icon="pause"
      variant="secondary"
      onPress={player.pause}
      style={styles.button}
    />
  );
}

// Wider than its widest label, so that it keeps its size while the digit changes.
const styles = StyleSheet.create({ button: { flexShrink: 1, minWidth: 164 } });
