import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { LESSONS } from "@/domain/lessons/lessons";
import { useLibrary } from "@/stores";
import { spacing, useTheme } from "@/theme";

import { EvidenceRow } from "../EvidenceRow";
import { RatingsSheet } from "./RatingsSheet";

export function LessonList(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const readLessonIds = useLibrary((library) => library.readLessonIds);
  const [isRatingsOpen, setIsRatingsOpen] = useState(false);

  return (
    <View style={styles.list}>
      <Touchable
        aria-label={`${t("learn.evidence.summary")} ${t("learn.evidence.title")}`}
        onPress={() => setIsRatingsOpen(true)}
        style={styles.summary}
      >
        <Text variant="secondary" color="textSecondary" style={styles.summaryText}>
          {t("learn.evidence.summary")}
        </Text>
        <Icon name="information-circle-outline" size={20} color={colors.primary} />
      </Touchable>
      {LESSONS.map((lesson, index) => (
        <EvidenceRow
          key={lesson.id}
          leading={
            <Text variant="heading" color="textSecondary" isCentered style={styles.number}>
              {index + 1}
            </Text>
          }
          title={lesson.title}
          rating={lesson.evidence}
          isRead={readLessonIds.includes(lesson.id)}
          onPress={() => navigation.navigate("Lesson", { lessonId: lesson.id })}
        />
      ))}
      <RatingsSheet isOpen={isRatingsOpen} onClose={() => setIsRatingsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.md, marginBottom: spacing.sm },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  summaryText: { flex: 1 },
  number: { minWidth: spacing.xl },
});
