import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Sheet, Text } from "@/components/primitives";
import { EVIDENCE_RATINGS } from "@/domain/lessons/evidence";
import { spacing } from "@/theme";

import { EvidenceBadge } from "../EvidenceBadge";

interface RatingsSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function RatingsSheet({ isOpen, onClose }: RatingsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t("learn.evidence.title")}>
      <Text role="heading" variant="heading">
        {t("learn.evidence.title")}
      </Text>
      {EVIDENCE_RATINGS.map((rating) => (
        <View key={rating} accessible style={styles.rating}>
          <EvidenceBadge rating={rating} />
          <Text>{t(`learn.evidence.meanings.${rating}`)}</Text>
        </View>
      ))}
      <Text variant="secondary" color="textSecondary">
        {t("learn.evidence.note")}
      </Text>
      <Button label={t("common.done")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rating: { gap: spacing.xs } });
