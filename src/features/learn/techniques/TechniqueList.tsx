import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives";
import { TECHNIQUES } from "@/domain/practice/techniques";
import { spacing, useTheme } from "@/theme";

import { Drawing } from "../Drawing";
import { EvidenceRow } from "../EvidenceRow";
import { TECHNIQUE_DRAWINGS } from "./drawings";

export function TechniqueList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  return (
    <View>
      <Text variant="secondary" color="textSecondary" style={styles.reminder}>
        {t("learn.techniques.reminder")}
      </Text>
      {TECHNIQUES.map((technique) => (
        <EvidenceRow
          key={technique.id}
          leading={!isLargeText && <Drawing paths={TECHNIQUE_DRAWINGS[technique.id]} size={64} />}
          title={technique.title}
          summary={technique.summary}
          rating={technique.evidence}
          onPress={() => navigation.navigate("Technique", { techniqueId: technique.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ reminder: { marginBottom: spacing.sm } });
