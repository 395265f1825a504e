import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { Button, playHaptic, Touchable } from "@/components/primitives";
import {
  type Chunk,
  type ChunkError,
  getUngroupedIndexes,
  MAX_CHUNK_SIZE,
  validateChunk,
} from "@/domain/practice/chunking";

import { FooterForm } from "../FooterForm";
import { Instruction } from "../Instruction";
import { ChipRow, ItemChip } from "../ItemChip";
import { PracticeFrame } from "../PracticeFrame";
import type { ListEncoderProps, RecallPrompt } from "../types";
import { ChunkCard } from "./ChunkCard";

const EMPTY_CHUNK: Chunk = { name: "", itemIndexes: [] };

/** The user sorts the items into small named groups. */
export function ChunkingEncoder({ items, onComplete }: ListEncoderProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const [chunks, setChunks] = useState<readonly Chunk[]>([]);
  const [draft, setDraft] = useState(EMPTY_CHUNK);
  const [error, setError] = useState<ChunkError | null>(null);
  const ungroupedIndexes = getUngroupedIndexes(items.length, chunks);
  const isComplete = ungroupedIndexes.length === 0;
  const getItem = (itemIndex: number): string => items[itemIndex] ?? "";

  function updateDraft(patch: Partial<Chunk>): void {
    setDraft({ ...draft, ...patch });
    setError(null);
  }

  function toggleItem(itemIndex: number): void {
    const { itemIndexes } = draft;
    playHaptic();
    updateDraft({
      itemIndexes: itemIndexes.includes(itemIndex)
        ? itemIndexes.filter((index) => index !== itemIndex)
        : [...itemIndexes, itemIndex],
    });
  }

  function addChunk(): void {
    const chunkError = validateChunk(draft, ungroupedIndexes.length);
    setError(chunkError);
    if (chunkError) return;
    Keyboard.dismiss();
    setChunks([...chunks, { ...draft, name: draft.name.trim() }]);
    setDraft(EMPTY_CHUNK);
  }

  /** An empty draft takes over the chunk, so that it can be corrected without retyping. */
  function removeChunk(chunk: Chunk): void {
    setChunks(chunks.filter((other) => other !== chunk));
    if (draft.name === "" && draft.itemIndexes.length === 0) updateDraft(chunk);
  }

  function createPrompts({ name, itemIndexes }: Chunk, groupIndex: number): RecallPrompt[] {
    return itemIndexes.map((itemIndex, index) => ({
      item: getItem(itemIndex),
      groupIndex,
      cue: name,
      question: t("chunking.question", { name }),
      help: t("chunking.questionHelp", { number: index + 1, total: itemIndexes.length }),
    }));
  }

  const footer = isComplete ? (
    <Button label={t("startRecall")} onPress={() => onComplete(chunks.flatMap(createPrompts))} />
  ) : (
    <FooterForm
      label={t("chunking.nameLabel")}
      value={draft.name}
      onChangeText={(name) => updateDraft({ name })}
      errorMessage={error && t(`chunking.errors.${error}`, { maxSize: MAX_CHUNK_SIZE })}
      submitLabel={t("chunking.create")}
      onSubmit={addChunk}
    />
  );

  return (
    <PracticeFrame
      stage="prepare"
      fraction={1 - ungroupedIndexes.length / items.length}
      hasTypedText={draft.name !== "" || chunks.length > 0}
      stepIndex={chunks.length}
      footer={footer}
    >
      <Instruction
        title={t(isComplete ? "chunking.review" : "chunking.title")}
        help={
          isComplete ? t("chunking.reviewHelp") : t("chunking.help", { maxSize: MAX_CHUNK_SIZE })
        }
      />
      {!isComplete && (
        <ChipRow>
          {ungroupedIndexes.map((itemIndex) => {
            const isSelected = draft.itemIndexes.includes(itemIndex);
            return (
              <Touchable
                key={itemIndex}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={getItem(itemIndex)}
                onPress={() => toggleItem(itemIndex)}
                style={styles.item}
              >
                <ItemChip
                  label={getItem(itemIndex)}
                  state={isSelected ? "active" : "idle"}
                  icon={isSelected ? "checkmark" : "add"}
                />
              </Touchable>
            );
          })}
        </ChipRow>
      )}
      {chunks.map((chunk) => (
        <ChunkCard
          key={chunk.itemIndexes.join()}
          name={chunk.name}
          items={chunk.itemIndexes.map(getItem)}
          onUngroup={() => removeChunk(chunk)}
        />
      ))}
    </PracticeFrame>
  );
}

const styles = StyleSheet.create({ item: { maxWidth: "100%" } });
