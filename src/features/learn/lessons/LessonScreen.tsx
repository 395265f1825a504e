import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Surface, Text } from "@/components/primitives";
import { Screen, ScreenHeader, SectionLabel } from "@/components/shared";
import { getLessonParagraphs, LESSONS, markLessonRead } from "@/domain/lessons/lessons";
import { usePreference, useStores } from "@/stores";
import { createStylesHook, radii, readingFontFaces, spacing } from "@/theme";

import { EvidenceBadge } from "../EvidenceBadge";
import { SourceList } from "../SourceList";

export function LessonScreen({ navigation, route }: ScreenProps<"Lesson">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const font = usePreference("font");
  const { lessonId } = route.params;
  const lessonIndex = LESSONS.findIndex(({ id }) => id === lessonId);
  const lesson = LESSONS[lessonIndex];
  const nextLesson = LESSONS[lessonIndex + 1];

  useEffect(() => {
    stores.updateLibrary((library) => markLessonRead(library, lessonId));
  }, [stores, lessonId]);

  if (!lesson) throw new RangeError(`No lesson has the lessonId "${lessonId}".`);

  const title = t("learn.lessons.number", { number: lessonIndex + 1, total: LESSONS.length });
  const footer = nextLesson ? (
    <Button
      label={t("learn.lessons.next", { title: nextLesson.title })}
      onPress={() => navigation.replace("Lesson", { lessonId: nextLesson.id })}
    />
  ) : (
    <Button label={t("learn.lessons.finish")} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer} contentStyle={styles.content}>
      <View style={styles.heading}>
        <EvidenceBadge rating={lesson.evidence} />
        <Text role="heading" variant="title">
          {lesson.title}
        </Text>
      </View>
      {getLessonParagraphs(lesson).map((paragraph) => (
        <Text key={paragraph} variant="reading" style={readingFontFaces[font].regular}>
          {paragraph}
        </Text>
      ))}
      <View style={styles.exercise}>
        <Text role="heading" variant="overline" color="primary">
          {t("learn.lessons.tryNow")}
        </Text>
        <Text>{lesson.tryNow}</Text>
      </View>
      <Surface style={styles.caveats}>
        {(["limits", "adhd"] as const).map((field) => (
          <View key={field} style={styles.caveat}>
            <SectionLabel>{t(`learn.lessons.${field}`)}</SectionLabel>
            <Text color="textSecondary">{lesson[field]}</Text>
          </View>
        ))}
      </Surface>
      <SourceList sources={lesson.sources} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  heading: { gap: spacing.md },
  exercise: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  caveats: { gap: spacing.lg },
  caveat: { gap: spacing.sm },
}));
