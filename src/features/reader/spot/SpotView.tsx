import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { sizes, spacing } from "@/theme";

import { HighlightSentenceButton } from "../controls/HighlightSentenceButton";
import { useIsCompactHeight, useMeasuredSize } from "../layoutHooks";
import type { PlayedViewProps } from "../playback/PlayedViewProps";
import { SpotDisplay } from "./SpotDisplay";
import { SpotSentence } from "./SpotSentence";

export function SpotView({
  documentId,
  player,
  wpm,
  onWordPress,
  onHighlight,
}: PlayedViewProps): ReactNode {
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const [belowSize, handleBelowLayout] = useMeasuredSize();
  const [buttonHeight, setButtonHeight] = useState<number>(sizes.touchTarget);
  const gap = useIsCompactHeight() ? spacing.sm : spacing.md;
  return (
    <View style={styles.container}>
      <View style={styles.above} />
      <SpotDisplay player={player} wpm={wpm} />
      <View onLayout={handleBelowLayout} style={styles.below}>
        {!isPlaying && (
          <View style={{ gap, paddingVertical: gap }}>
            <SpotSentence
              player={player}
              maxHeight={belowSize.height - buttonHeight - 3 * gap}
              onWordPress={onWordPress}
            />
            <View onLayout={({ nativeEvent }) => setButtonHeight(nativeEvent.layout.height)}>
              <HighlightSentenceButton
                documentId={documentId}
                player={player}
                onPress={onHighlight}
              />
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

// Neither flexible area depends on its content, so the word keeps its position across a pause.
const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.xl },
  above: { flexGrow: 1, flexBasis: 0 },
  below: { flexGrow: 0.6, flexShrink: 1, flexBasis: 170, minHeight: 0 },
});
