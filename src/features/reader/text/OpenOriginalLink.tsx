import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/primitives";
import { spacing } from "@/theme";

/** Ends a figure or a table that the source file shows better. */
export function OpenOriginalLink({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t("page.block.openOriginal")}
      variant="plain"
      size="link"
      icon="open-outline"
      onPress={onPress}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start", marginBottom: -spacing.sm } });
