import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { spacing } from "@/theme";

import { HighlightSentenceButton } from "../controls/HighlightSentenceButton";
import type { PlayedViewProps } from "../playback/PlayedViewProps";
import { SpotDisplay } from "./SpotDisplay";
import { SpotSentence } from "./SpotSentence";

export function SpotView({ player, wpm, onWordPress, onHighlight }: PlayedViewProps): ReactNode {
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  return (
    <View style={styles.container}>
      <View style={styles.above} />
      <SpotDisplay player={player} wpm={wpm} />
      <View style={styles.below}>
        {!isPlaying && (
          <>
            <SpotSentence player={player} onWordPress={onWordPress} />
            <HighlightSentenceButton onPress={onHighlight} />
          </>
        )}
      </View>
    </View>
  );
}

// Neither flexible area depends on its content, so the word keeps its position across a pause.
const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.xl },
  above: { flexGrow: 1, flexBasis: 0 },
  below: {
    flexGrow: 0.6,
    flexShrink: 1,
    flexBasis: 170,
    minHeight: 0,
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
