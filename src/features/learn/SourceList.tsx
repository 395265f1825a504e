import { type ReactNode, useContext, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, RevealViewContext, Text, Touchable } from "@/components/primitives";
import { spacing, useTheme } from "@/theme";

/** Citations, collapsed until the user asks for them. */
export function SourceList({ sources }: { readonly sources: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const listRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  return (
    <View
      ref={listRef}
      onLayout={() => isExpanded && revealView(listRef.current)}
      style={styles.list}
    >
      <Touchable
        aria-label={t("learn.sources")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="rowTitle">{t("learn.sources")}</Text>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color={colors.textSecondary}
        />
      </Touchable>
      {isExpanded &&
        sources.map((source) => (
          <Text key={source} variant="secondary" color="textSecondary" selectable>
            {source}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  toggle: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
