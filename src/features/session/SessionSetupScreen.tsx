import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, Text } from "@/components/primitives";
import { Cover, Screen, ScreenHeader, SectionLabel } from "@/components/shared";
import { getResumeWordIndex } from "@/domain/shelf/startWordIndex";
import { listRecallSentences } from "@/domain/study";
import { useBodyStartWordIndex } from "@/features/progress";
import { useDocument, useProgress, useStudy } from "@/stores";
import { createStylesHook, spacing } from "@/theme";

import { ModePicker } from "./ModePicker";
import { SessionOptions } from "./SessionOptions";
import { StartingPoint } from "./StartingPoint";
import { useDefaultMode } from "./useDefaultMode";
import { useStartSession } from "./useStartSession";

export function SessionSetupScreen({ navigation, route }: ScreenProps<"SessionSetup">): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { title = "", wordCount = 0 } = useDocument(documentId) ?? {};
  const progress = useProgress(documentId);
  const study = useStudy(documentId);
  const mode = useDefaultMode();
  const { startFromSetup } = useStartSession();
  const [chosenWordIndex, setChosenWordIndex] = useState(route.params.startWordIndex);
  const bodyStartWordIndex = useBodyStartWordIndex({ id: documentId, wordCount });
  const startWordIndex =
    chosenWordIndex ?? (progress && getResumeWordIndex(wordCount, progress, bodyStartWordIndex));
  const lastRecall = study && listRecallSentences(study)[0];

  const highlightsButton = (
    <IconButton
      icon="bookmarks-outline"
      label={t("common.highlights")}
      onPress={() => navigation.navigate("Highlights", { documentId })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader leading="close" trailing={highlightsButton} />}
      footer={
        <Button
          label={t("session.setup.start")}
          onPress={() => startFromSetup(documentId, startWordIndex)}
        />
      }
    >
      <View style={styles.heading}>
        <Cover documentId={documentId} title={title} />
        <View style={styles.headingText}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <StartingPoint
            documentId={documentId}
            wordIndex={startWordIndex}
            onChange={setChosenWordIndex}
          />
        </View>
      </View>
      {lastRecall && (
        <View style={styles.recall}>
          <SectionLabel>{t("session.setup.lastRecall")}</SectionLabel>
          <Text variant="excerpt">{lastRecall.text}</Text>
        </View>
      )}
      <ModePicker selectedMode={mode} />
      <SessionOptions />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: 14 },
  headingText: { flex: 1 },
  recall: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
}));
