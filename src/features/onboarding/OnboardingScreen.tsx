import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text } from "@/components/primitives";
import { OpenBookIllustration, Screen } from "@/components/shared";
import { useStores } from "@/stores";
import { spacing } from "@/theme";

import { PromiseList } from "./PromiseList";

export function OnboardingScreen({ navigation }: ScreenProps<"Onboarding">): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();

  function completeOnboarding(routeNames: readonly ("Tabs" | "ReadingTest")[]): void {
    stores.updateLibrary((library) => ({ ...library, hasCompletedOnboarding: true }));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  const footer = (
    <>
      <Button
        label={t("onboarding.takeTest")}
        // The Shelf lies under the test, so leaving the test at any point leads there.
        onPress={() => completeOnboarding(["Tabs", "ReadingTest"])}
      />
      <Button
        label={t("onboarding.goToShelf")}
        variant="plain"
        size="compact"
        onPress={() => completeOnboarding(["Tabs"])}
      />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View style={styles.picture}>
        <OpenBookIllustration />
      </View>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t("onboarding.title")}
        </Text>
        <Text color="textSecondary">{t("onboarding.introduction")}</Text>
      </View>
      <PromiseList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: "center",
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  picture: { alignItems: "center" },
  heading: { gap: spacing.sm },
});
