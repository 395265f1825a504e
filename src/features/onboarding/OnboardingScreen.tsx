import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/primitives";
import { ButtonPair, OpenBookIllustration, Screen } from "@/components/shared";
import { useStores } from "@/stores";
import { spacing, useTheme } from "@/theme";

import { PromiseList } from "./PromiseList";

const MIN_HEIGHT_FOR_PICTURE = 660;

export function OnboardingScreen({ navigation }: ScreenProps<"Onboarding">): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const stores = useStores();

  function completeOnboarding(routeNames: readonly ("Tabs" | "ReadingTest")[]): void {
    stores.updateLibrary((library) => ({ ...library, hasCompletedOnboarding: true }));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  // The buttons scroll with the statement, so that they never cover it.
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.statement}>
        {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && (
          <View style={styles.picture}>
            <OpenBookIllustration />
          </View>
        )}
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {t("onboarding.title")}
          </Text>
          <Text color="textSecondary">{t("onboarding.introduction")}</Text>
        </View>
        <PromiseList />
      </View>
      <ButtonPair
        main={{
          label: t("onboarding.takeTest"),
          // The Shelf lies under the test, so leaving the test at any point leads there.
          onPress: () => completeOnboarding(["Tabs", "ReadingTest"]),
        }}
        alternative={{
          label: t("onboarding.goToShelf"),
          onPress: () => completeOnboarding(["Tabs"]),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  statement: { flexGrow: 1, justifyContent: "center", gap: spacing.screen },
  picture: { alignItems: "center", marginBottom: spacing.sm },
  heading: { gap: spacing.sm },
});
