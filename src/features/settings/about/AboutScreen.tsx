import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives";
import {
  ListGroup,
  ListRow,
  OpenBookIllustration,
  Screen,
  ScreenHeader,
  SectionLabel,
} from "@/components/shared";
import { PromiseList } from "@/features/onboarding";
import { spacing } from "@/theme";
import wordListLicense from "@assets/content/wordListLicense.json";
import licenses from "@assets/fonts/licenses.json";

import { version } from "../../../../package.json";
import { LicenseRow } from "./LicenseRow";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();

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
        <LicenseRow title={t("settings.about.license")} paragraphs={licenses.licenseParagraphs} />
      </ListGroup>
      <ListGroup title={t("settings.about.wordLists")}>
        <LicenseRow
          title={t("settings.about.wordListLicense")}
          subtitle={wordListLicense.copyright}
          paragraphs={[wordListLicense.copyright, wordListLicense.permission]}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  identity: { alignItems: "center", gap: spacing.xs },
  section: { gap: spacing.md },
});
