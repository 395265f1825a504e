import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Surface, Text, Touchable } from "@/components/primitives";
import { getTextDirection } from "@/domain/document";
import { type FadingState, getCueLevel, getCueText } from "@/domain/practice/fading";
import type { PassageWord } from "@/domain/practice/passage";
import { isReversed } from "@/features/reader";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

interface FadedPassageProps {
  readonly words: readonly PassageWord[];
  readonly state: FadingState;
  readonly onReveal: (wordIndex: number) => void;
}

/** Every word keeps its size at every cue level, so that the passage holds still as it fades. */
export function FadedPassage({ words, state, onReveal }: FadedPassageProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice.fading" });
  const styles = useStyles();
  const direction = getTextDirection(words.map(({ text }) => text).join(" "));

  function renderWord(word: string, wordIndex: number): ReactNode {
    const level = getCueLevel(state, wordIndex);
    if (level === "word") {
      const isRevealed = state.revealedIndexes.includes(wordIndex);
      return (
        <View style={styles.word}>
          <Text
            variant="reading"
            style={[styles.text, isRevealed ? styles.revealed : styles.shown]}
          >
            {word}
          </Text>
        </View>
      );
    }

    const initial = getCueText(word, level);
    const number = wordIndex + 1;
    return (
      <Touchable
        aria-label={initial ? t("peekWithInitial", { number, initial }) : t("peek", { number })}
        onPress={() => onReveal(wordIndex)}
        style={styles.word}
      >
        <View style={styles.gap}>
          <Text aria-hidden variant="reading" style={[styles.text, styles.hidden]}>
            {word}
          </Text>
          <Text variant="reading" color="primary" style={[styles.text, styles.cue]}>
            {initial}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Surface style={[styles.passage, isReversed(direction) && styles.reversed]}>
      {words.map(({ text, isLineEnd }, wordIndex) => (
        <Fragment key={wordIndex}>
          {renderWord(text, wordIndex)}
          {isLineEnd && <View style={styles.lineBreak} />}
        </Fragment>
      ))}
    </Surface>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  passage: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs, padding: spacing.md },
  reversed: { flexDirection: "row-reverse" },
  word: {
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: 2,
  },
  text: { paddingVertical: 2, paddingHorizontal: spacing.sm, borderRadius: radii.badge },
  shown: { backgroundColor: colors.background },
  revealed: { backgroundColor: tones.date.fill },
  gap: { borderRadius: radii.badge, backgroundColor: colors.primaryTint },
  hidden: { opacity: 0 },
  cue: { position: "absolute", left: 0, right: 0 },
  lineBreak: { width: "100%" },
}));
