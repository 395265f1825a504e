import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Sheet, Text } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { TEST_QUESTIONS } from "@/domain/readingTest/questions";
import { PromiseList } from "@/features/onboarding";
import { useLibrary } from "@/stores";
import { spacing } from "@/theme";

/** The way back to the two parts of the first launch: the reading test and the statement. */
export function ReadingLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastTest = useLibrary((library) => library.readingTests.at(-1));
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const closeStatement = (): void => setIsStatementOpen(false);

  return (
    <>
      <ListGroup title={t("learn.more.title")}>
        <ListRow
          icon="timer-outline"
          title={t(lastTest ? "learn.more.retakeTest" : "learn.more.test")}
          subtitle={
            lastTest
              ? t("learn.more.lastTest", {
                  correct: lastTest.correct,
                  total: TEST_QUESTIONS.length,
                })
              : t("learn.more.testDetail")
          }
          onPress={() => navigation.navigate("ReadingTest")}
        />
        <ListRow
          icon="hand-left-outline"
          title={t("learn.more.promises")}
          onPress={() => setIsStatementOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isStatementOpen} onClose={closeStatement} label={t("learn.more.promises")}>
        <Text role="heading" variant="heading">
          {t("learn.more.promises")}
        </Text>
        <View style={styles.promises}>
          <PromiseList />
        </View>
        <Button label={t("common.done")} variant="secondary" onPress={closeStatement} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ promises: { paddingVertical: spacing.sm } });
