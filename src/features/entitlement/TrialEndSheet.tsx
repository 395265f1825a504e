import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, OptionTile, Sheet, Text } from "@/components/primitives";
import { Cover, SectionLabel } from "@/components/shared";
import { getTier } from "@/domain/entitlement";
import { sortByRecentUse } from "@/domain/shelf/sortByRecentUse";
import { useEntitlement, useLibrary, useNow, useStores } from "@/stores";
import { spacing } from "@/theme";

import { BuyButton } from "./BuyButton";

/** Explains the end of the trial once, while the screen that renders it is focused. */
export function TrialEndSheet(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const entitlement = useEntitlement();
  const now = useNow();
  const isFocused = useIsFocused();
  const isOpen =
    isFocused && getTier(entitlement, now) === "trialEnded" && !entitlement.hasExplainedTrialEnd;

  function closeSheet(freeDocumentId: string | null): void {
    stores.updateEntitlement((current) => ({
      ...current,
      hasExplainedTrialEnd: true,
      freeDocumentId,
    }));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closeSheet(entitlement.freeDocumentId)}
      label={t("entitlement.trialEnd.title")}
    >
      <TrialEndContent onConfirm={closeSheet} />
    </Sheet>
  );
}

function TrialEndContent({
  onConfirm,
}: {
  readonly onConfirm: (freeDocumentId: string | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  const documents = useLibrary((library) => library.documents);
  const ownDocuments = sortByRecentUse(documents.filter(({ isStarter }) => !isStarter));
  const [selectedId, setSelectedId] = useState(ownDocuments[0]?.id ?? null);
  const hasChoice = ownDocuments.length > 1;

  return (
    <>
      <Text variant="heading">{t("entitlement.trialEnd.title")}</Text>
      <Text variant="secondary" color="textSecondary">
        {t("entitlement.trialEnd.message")}
      </Text>
      {hasChoice && (
        <>
          <SectionLabel>{t("entitlement.trialEnd.choose")}</SectionLabel>
          <View
            role="radiogroup"
            aria-label={t("entitlement.trialEnd.choose")}
            style={styles.options}
          >
            {ownDocuments.map(({ id, title }) => (
              <OptionTile
                key={id}
                label={title}
                isSelected={id === selectedId}
                onPress={() => setSelectedId(id)}
                style={styles.option}
              >
                <Cover documentId={id} title={title} width={30} />
                <Text variant="rowTitle" numberOfLines={2} style={styles.optionTitle}>
                  {title}
                </Text>
              </OptionTile>
            ))}
          </View>
          <Text variant="secondary" color="textSecondary">
            {t("entitlement.trialEnd.chooseNote")}
          </Text>
        </>
      )}
      <Button
        label={t(hasChoice ? "entitlement.trialEnd.keep" : "entitlement.trialEnd.continueFree")}
        onPress={() => onConfirm(selectedId)}
      />
      <BuyButton variant="secondary" />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  optionTitle: { flex: 1 },
});
