import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button, IconCircle } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { spacing } from "@/theme";

interface TextLoadErrorProps {
  readonly onRetry: () => void;
  /** Further buttons. */
  readonly children?: ReactNode;
}

export function TextLoadError({ onRetry, children }: TextLoadErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        picture={<IconCircle icon="alert-circle-outline" tone="unclear" />}
        title={t("reader.loadError.title")}
        message={t("reader.loadError.message")}
      >
        <Button label={t("common.tryAgain")} onPress={onRetry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.sm } });
