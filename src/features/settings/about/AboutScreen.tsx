import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives";
import {
  ListGroup,
  ListRow,
  ListSheet,
  OpenBookIllustration,
  Screen,
  ScreenHeader,
  SectionLabel,
} from "@/components/shared";
import { PromiseList } from "@/features/onboarding";
import { spacing } from "@/theme";
import licenses from "@assets/fonts/licenses.json";

import { version } from "../../../../package.json";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t("settings.about.title")} />}
      contentStyle={styles.content}
    >
      <View style={styles.identity}>
        <OpenBookIllustration />
        <Text variant="title">{t("settings.about.name")}</Text>
        <Text color="textSecondary" isCentered>
          {t("settings.about.tagline")}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("settings.about.version", { version })}
        </Text>
      </View>
      <View style={styles.section}>
        <SectionLabel>{t("settings.about.promises")}</SectionLabel>
        <PromiseList />
      </View>
      <View style={styles.section}>
        <SectionLabel>{t("settings.about.privacyTitle")}</SectionLabel>
        <Text variant="secondary">{t("settings.about.privacy")}</Text>
      </View>
      <ListGroup title={t("settings.about.fonts")}>
        {licenses.fonts.map(({ name, copyright }) => (
          <ListRow key={name} title={name} subtitle={copyright} />
        ))}
        <ListRow
          icon="document-text-outline"
          title={t("settings.about.license")}
          onPress={() => setIsLicenseOpen(true)}
        />
      </ListGroup>
      <ListSheet
        title={t("settings.about.license")}
        isOpen={isLicenseOpen}
        onClose={() => setIsLicenseOpen(false)}
      >
        <ScrollView tabIndex={0} contentContainerStyle={styles.license}>
          {licenses.licenseParagraphs.map((paragraph) => (
            <Text key={paragraph} variant="secondary">
              {paragraph}
            </Text>
          ))}
        </ScrollView>
      </ListSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  identity: { alignItems: "center", gap: spacing.xs },
  license: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
  section: { gap: spacing.md },
});
