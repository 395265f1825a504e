import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives";
import { EmptyState, Screen, TabHeader } from "@/components/shared";
import { spacing } from "@/theme";

import { CalendarIllustration } from "./CalendarIllustration";
import { DocumentListButton } from "./DocumentListButton";
import { DocumentPicker, MAX_CHIP_COUNT } from "./DocumentPicker";
import { DocumentStudy } from "./DocumentStudy";
import { useDocumentsByUrgency } from "./useDocumentsByUrgency";

type StudyParamList = { Shelf: undefined; Study: { documentId: string } | undefined };

export function StudyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<StudyParamList, "Study">>();
  const route = useRoute<RouteProp<StudyParamList, "Study">>();
  const documents = useDocumentsByUrgency();
  const selected = documents.find(({ id }) => id === route.params?.documentId) ?? documents[0];
  const selectDocument = (documentId: string): void => navigation.setParams({ documentId });

  if (!selected) {
    return (
      <Screen header={<TabHeader title={t("study.title")} />}>
        <EmptyState
          picture={<CalendarIllustration />}
          title={t("study.empty.title")}
          message={t("study.empty.message")}
        >
          <Button label={t("study.empty.action")} onPress={() => navigation.navigate("Shelf")} />
        </EmptyState>
      </Screen>
    );
  }

  const listButton = documents.length > MAX_CHIP_COUNT && (
    <DocumentListButton documents={documents} onSelect={selectDocument} />
  );

  return (
    <Screen
      header={<TabHeader title={t("study.title")} actions={listButton} />}
      contentStyle={styles.content}
    >
      <View style={styles.picker}>
        <DocumentPicker documents={documents} selectedId={selected.id} onSelect={selectDocument} />
      </View>
      <DocumentStudy
        key={selected.id}
        metadata={selected}
        // A new exam date reorders the documents, and must not change which one is shown.
        onExamChange={() => selectDocument(selected.id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  picker: { marginHorizontal: -spacing.screen, marginBottom: -spacing.xs },
});
