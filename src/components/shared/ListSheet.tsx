import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton, Sheet, Text } from "@/components/primitives";
import { spacing } from "@/theme";

interface ListSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title: string;
  /** Stays in view between the title and the list. */
  readonly header?: ReactNode;
  /** A scrolling list. */
  readonly children: ReactNode;
}

/** A full-height sheet. It leaves little backdrop to tap, so it has a Close button. */
export function ListSheet({ isOpen, onClose, title, header, children }: ListSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title} isFullHeight>
      <View style={styles.titleRow}>
        <Text variant="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      {header}
      <View style={styles.fill}>
        {/* The sheet has no height on its first layout, and an unbounded list renders every row. */}
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
    </Sheet>
  );
}

/**
 * Returns the `drawDistance` for a `FlashList` in a `ListSheet`. The list chooses its first rows
 * while the sheet is still growing, so the default distance would leave its lower part blank.
 */
export function useListDrawDistance(): number {
  return useWindowDimensions().height;
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.screen,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.xs,
  },
  fill: { flex: 1 },
});
