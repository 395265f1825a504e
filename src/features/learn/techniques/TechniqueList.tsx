import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { TECHNIQUES } from "@/domain/practice/techniques";

import { Drawing } from "../Drawing";
import { EvidenceRow } from "../EvidenceRow";
import { TECHNIQUE_DRAWINGS } from "./drawings";

export function TechniqueList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="secondary" color="textSecondary">
        {t("learn.techniques.reminder")}
      </Text>
      {TECHNIQUES.map((technique) => (
        <EvidenceRow
          key={technique.id}
          leading={<Drawing paths={TECHNIQUE_DRAWINGS[technique.id]} size={64} />}
          title={technique.title}
          summary={technique.summary}
          rating={technique.evidence}
          onPress={() => navigation.navigate("Technique", { techniqueId: technique.id })}
        />
      ))}
    </View>
  );
}
