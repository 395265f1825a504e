import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { playHaptic, Text, Touchable } from "@/components/primitives";
import { Banner, useIsShortWindow } from "@/components/shared";
import type { PegId } from "@/domain/practice/pegwords";
import { permuteItems } from "@/domain/practice/permuteItems";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

import { Drawing } from "../../Drawing";
import { Instruction } from "../Instruction";
import { PracticeFrame } from "../PracticeFrame";
import { PEG_DRAWINGS } from "./pegDrawings";

interface PegRhymesProps {
  readonly pegIds: readonly PegId[];
  /** The peg whose number is being asked. The pegs before it are matched. */
  readonly currentId: PegId;
  readonly fraction: number;
  readonly onMatch: () => void;
}

/** Teaches the pegs by having the user find the rhyme for each number. */
export function PegRhymes({ pegIds, currentId, fraction, onMatch }: PegRhymesProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice.pegwords" });
  const styles = useStyles();
  const portraitColumnCount = useTheme().isLargeText ? 2 : 3;
  const columnCount = useIsShortWindow() ? 2 * portraitColumnCount : portraitColumnCount;
  const [wrongId, setWrongId] = useState<PegId | null>(null);
  const numberWord = t(`numberWords.${currentId}`);

  function choosePeg(pegId: PegId): void {
    setWrongId(pegId === currentId ? null : pegId);
    if (pegId !== currentId) return;
    playHaptic();
    onMatch();
  }

  function renderPeg(pegId: PegId): ReactNode {
    const pegIndex = pegIds.indexOf(pegId);
    const isMatched = pegIndex < pegIds.indexOf(currentId);
    const peg = t(`names.${pegId}`);
    const label = isMatched ? t("peg", { number: pegIndex + 1, peg }) : peg;
    return (
      <View key={pegId} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        {" "}
        <Touchable
          aria-label={label}
          onPress={() => choosePeg(pegId)}
          style={[
            styles.tile,
            isMatched && styles.matchedTile,
            pegId === wrongId && styles.wrongTile,
          ]}
        >
          <Drawing paths={PEG_DRAWINGS[pegId]} size={72} />
          <Text variant="smallLabel" color={isMatched ? "primary" : "text"} isCentered>
            {label}
          </Text>
        </Touchable>
      </View>
    );
  }

  const footer = wrongId && (
    <Banner
      icon="ear-outline"
      message={t("wrongRhyme", { peg: t(`names.${wrongId}`), numberWord })}
    />
  );

  return (
    <PracticeFrame
      stage="prepare"
      fraction={fraction}
      stepIndex={pegIds.indexOf(currentId)}
      footer={footer}
    >
      <Instruction title={t("rhyme", { numberWord })} help={t("rhymeHelp")} />
      <View style={styles.tiles}>{permuteItems(pegIds).map(renderPeg)}</View>
    </PracticeFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  matchedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  wrongTile: { borderColor: colors.error },
}));
