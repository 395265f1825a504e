import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, View } from "react-native";

import { IconButton, ProgressBar, Text } from "@/components/primitives";
import {
  Screen,
  ScreenHeader,
  useConfirmDiscard,
  useDiscardGuard,
  useIsKeyboardOpen,
  useIsShortWindow,
} from "@/components/shared";
import { MATERIAL_RULES } from "@/domain/practice/material";
import { spacing, useTheme } from "@/theme";

import { usePractice } from "./PracticeContext";

const STAGES = ["prepare", "recall", "result"] as const;

interface PracticeFrameProps {
  readonly stage: (typeof STAGES)[number];
  /** The completed part of `stage`, from 0 to 1. */
  readonly fraction: number;
  /** Whether the user has typed anything in this practice, apart from their own material. */
  readonly hasTypedText?: boolean;
  /** The content scrolls back to its instruction whenever this changes. */
  readonly stepIndex?: number;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The header, progress, footer and discard guard that every stage of every practice shares. */
export function PracticeFrame({
  stage,
  fraction,
  hasTypedText = false,
  stepIndex,
  footer,
  children,
}: PracticeFrameProps): ReactNode {
  const { t } = useTranslation();
  const { technique, isSample, onEditMaterial } = usePractice();
  const confirmDiscard = useConfirmDiscard();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isShortWindow = useIsShortWindow();
  const { isLargeText } = useTheme();
  const hasStageNames = !isKeyboardOpen && !isShortWindow && !isLargeText;
  const scrollRef = useRef<ScrollView>(null);
  const stageIndex = STAGES.indexOf(stage);
  useDiscardGuard(hasTypedText || !isSample);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [stepIndex]);

  async function editMaterial(): Promise<void> {
    if (!hasTypedText || (await confirmDiscard())) onEditMaterial();
  }

  const editButton = stage === "prepare" && !isSample && (
    <IconButton
      icon="create-outline"
      label={t(`learn.practice.input.${MATERIAL_RULES[technique.id].kind}.edit`)}
      onPress={editMaterial}
    />
  );
  const header = (
    <>
      <ScreenHeader title={technique.title} leading="close" trailing={editButton} />
      <View
        accessible
        role="progressbar"
        aria-label={t("learn.practice.stageLabel", {
          number: stageIndex + 1,
          total: STAGES.length,
          name: t(`learn.practice.stages.${stage}`),
        })}
        style={styles.stages}
      >
        {STAGES.map((name, index) => (
          <View key={name} style={styles.stage}>
            <ProgressBar fraction={stageIndex + fraction - index} />
            {hasStageNames && (
              <Text
                variant="caption"
                color={name === stage ? "primary" : "textSecondary"}
                numberOfLines={1}
              >
                {t(`learn.practice.stages.${name}`)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} contentStyle={styles.content}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: {
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  stage: { flex: 1, gap: spacing.xs },
  content: { paddingTop: spacing.md },
});
