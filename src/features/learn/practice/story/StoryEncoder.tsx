import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, TextField, Touchable } from "@/components/primitives";
import { countLinkedItems } from "@/domain/practice/storyChain";

import { useIsCompactWindow } from "../../useIsCompactWindow";
import { Instruction } from "../Instruction";
import { ChipRow, ItemChip } from "../ItemChip";
import { PracticeFrame } from "../PracticeFrame";
import type { ListEncoderProps } from "../types";

/** The user writes one story, and each item joins the chain once the story mentions it in turn. */
export function StoryEncoder({ items, onComplete }: ListEncoderProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const [story, setStory] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isCompactWindow = useIsCompactWindow();
  const linkedCount = countLinkedItems(items, story);
  const previousItem = items[linkedCount - 1];
  const nextItem = items[linkedCount];

  function getTitle(): string {
    if (nextItem === undefined) return t("story.review");
    if (previousItem === undefined) return t("story.start", { item: nextItem });
    return t("story.link", { previousItem, item: nextItem });
  }

  function updateStory(text: string): void {
    setStory(text);
    setErrorMessage(null);
  }

  function submitStory(): void {
    if (nextItem !== undefined) {
      setErrorMessage(t("story.incomplete", { item: nextItem }));
      return;
    }
    onComplete(
      items.map((item, index) => ({
        item,
        question: t(index === 0 ? "story.firstQuestion" : "story.question"),
      })),
    );
  }

  function renderItem(item: string, index: number): ReactNode {
    if (index < linkedCount) return <ItemChip key={index} label={item} state="done" icon="link" />;
    if (index > linkedCount) return <ItemChip key={index} label={item} state="idle" />;
    return (
      <Touchable
        key={index}
        aria-label={t("story.insert", { item })}
        onPress={() => updateStory(`${story.trimEnd()} ${item} `.trimStart())}
        style={styles.nextItem}
      >
        <ItemChip label={item} state="active" icon="add" />
      </Touchable>
    );
  }

  return (
    <PracticeFrame
      stage="prepare"
      fraction={linkedCount / items.length}
      hasTypedText={story !== ""}
      footer={<Button label={t("startRecall")} onPress={submitStory} />}
    >
      <Instruction
        title={getTitle()}
        help={t(nextItem === undefined ? "story.reviewHelp" : "story.help")}
      />
      <TextField
        label={t("story.label")}
        variant="excerpt"
        value={story}
        onChangeText={updateStory}
        errorMessage={errorMessage}
        multiline
        style={isCompactWindow ? styles.shortStory : styles.story}
      />
      <ChipRow>{items.map(renderItem)}</ChipRow>
    </PracticeFrame>
  );
}

const styles = StyleSheet.create({
  story: { height: 148 },
  shortStory: { height: 100 },
  nextItem: { maxWidth: "100%" },
});
