import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, useAnnouncement } from "@/components/primitives";
import { useIsKeyboardOpen } from "@/components/shared";
import { joinDetails } from "@/i18n/format";
import { spacing } from "@/theme";

import { useIsCompactWindow } from "../useIsCompactWindow";
import { usePractice } from "./PracticeContext";

interface InstructionProps {
  readonly title: string;
  readonly help: string;
  /** Such as "2 of 6". */
  readonly position?: string;
  readonly picture?: ReactNode;
}

/** What to do now. A screen reader announces it each time it changes. */
export function Instruction({ title, help, position, picture }: InstructionProps): ReactNode {
  const { technique, isSample } = usePractice();
  const isCompactWindow = useIsCompactWindow();
  // Above the keyboard, a compact window has room for only the title and the field below it.
  const isTitleOnly = useIsKeyboardOpen() && isCompactWindow;
  const details = [position, isSample ? technique.sample.title : undefined].filter(
    (detail) => detail !== undefined,
  );

  // Consecutive steps can have the same title.
  useAnnouncement(joinDetails([title, position ?? null]));

  return (
    <View style={styles.container}>
      {!isTitleOnly && details.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {joinDetails(details)}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!isTitleOnly && (
            <Text variant="secondary" color="textSecondary">
              {help}
            </Text>
          )}
        </View>
        {!isTitleOnly && picture}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
