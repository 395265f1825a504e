import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text, TextField } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { getInitial, matchPhrase } from "@/domain/practice/initials";
import { createStylesHook, radii, spacing } from "@/theme";

import { Instruction } from "../Instruction";
import { PracticeFrame } from "../PracticeFrame";
import type { ListEncoderProps } from "../types";

/** The user writes a phrase, and each initial lights up once a word stands for it. */
export function AcronymEncoder({ items, onComplete }: ListEncoderProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const styles = useStyles();
  const [phrase, setPhrase] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { cues, mismatch } = matchPhrase(items, phrase);
  const initials = items.map((item) => getInitial(item).toUpperCase());

  function getErrorMessage(): string | null {
    const item = items[cues.length];
    const initial = initials[cues.length];
    if (item === undefined || initial === undefined) {
      return mismatch === null ? null : t("acronym.tooManyWords", { word: mismatch });
    }
    if (mismatch === null) return t("acronym.incomplete", { initial, item });
    return t("acronym.mismatch", { word: mismatch, initial, item });
  }
  const errorMessage = getErrorMessage();

  function submitPhrase(): void {
    setHasSubmitted(true);
    if (errorMessage !== null) return;
    const help = t("acronym.reminder", { phrase: phrase.trim() });
    onComplete(
      items.map((item, index) => {
        const cue = cues[index] ?? "";
        return { item, cue, question: t("acronym.question", { cue }), help };
      }),
    );
  }

  return (
    <PracticeFrame
      stage="prepare"
      fraction={cues.length / items.length}
      hasTypedText={phrase !== ""}
      footer={<Button label={t("startRecall")} onPress={submitPhrase} />}
    >
      <Instruction title={t("acronym.title")} help={t("acronym.help")} />
      <View accessible role="img" aria-label={initials.join(", ")} style={styles.tiles}>
        {initials.map((initial, index) => (
          <View
            key={index}
            style={[
              styles.tile,
              index === cues.length && styles.nextTile,
              index < cues.length && styles.matchedTile,
            ]}
          >
            <Text variant="heading" color={index < cues.length ? "onPrimary" : "text"}>
              {initial}
            </Text>
          </View>
        ))}
      </View>
      <TextField
        label={t("acronym.label")}
        variant="excerpt"
        value={phrase}
        onChangeText={(text) => {
          setPhrase(text);
          setHasSubmitted(false);
        }}
        errorMessage={hasSubmitted || mismatch !== null ? errorMessage : null}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <ListGroup>
        {items.map((item, index) => (
          <ListRow key={index} title={item} value={cues[index]} />
        ))}
      </ListGroup>
    </PracticeFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: 36,
    maxWidth: 48,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  nextTile: { borderColor: colors.primary },
  matchedTile: { backgroundColor: colors.primary },
}));
