import { memo, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, IconButton, ProgressBar, Text, Touchable } from "@/components/primitives";
import { Cover } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { useFeatureAccess } from "@/features/entitlement";
import { useStartSession } from "@/features/session";
import { joinDetails } from "@/i18n/format";
import { createStylesHook, spacing, useTheme } from "@/theme";

import { useDeleteDocument } from "./useDeleteDocument";
import { useDocumentSummary } from "./useDocumentSummary";

interface DocumentRowProps {
  readonly metadata: DocumentMetadata;
  readonly onOpenMenu: (metadata: DocumentMetadata) => void;
}

export const DocumentRow = memo(function DocumentRow({
  metadata,
  onOpenMenu,
}: DocumentRowProps): ReactNode {
  const { title } = metadata;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const deleteDocument = useDeleteDocument();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function confirmSwipe(): Promise<void> {
    await deleteDocument(metadata);
    swipeableRef.current?.close();
  }

  function renderDeleteHint(): ReactNode {
    return (
      <View aria-hidden style={styles.deleteHint}>
        <Icon name="trash-outline" color={colors.onError} />
        <Text variant="badge" color="onError">
          {t("common.delete")}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteHint}
      onSwipeableWillOpen={confirmSwipe}
    >
      <View style={styles.row}>
        <DocumentButton metadata={metadata} />
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={20}
          color="textSecondary"
          label={t("shelf.menu.label", { title })}
          onPress={() => onOpenMenu(metadata)}
        />
      </View>
    </Swipeable>
  );
});

/** Apart from the row, so that saving progress does not rebuild the swipe gesture. */
function DocumentButton({ metadata }: Pick<DocumentRowProps, "metadata">): ReactNode {
  const { id, title } = metadata;
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { openSessionSetup } = useStartSession();
  const { canUse } = useFeatureAccess();
  const { status, details, timeLeft } = useDocumentSummary(metadata);
  const isLocked = !canUse({ feature: "readDocument", documentId: id });
  const summary = joinDetails([...details, isLocked ? t("shelf.locked") : timeLeft]);

  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={() => openSessionSetup(id)}
      style={styles.opener}
    >
      {!isLargeText && <Cover documentId={id} title={title} />}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.summary}>
          {isLocked && !isLargeText && (
            <Icon name="lock-closed" size={13} color={colors.textSecondary} />
          )}
          <Text variant="secondary" color="textSecondary" style={styles.summaryText}>
            {summary}
          </Text>
        </View>
        <ProgressBar fraction={status?.fraction ?? 0} style={styles.progress} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: 10,
    backgroundColor: colors.background,
  },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: 14,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  summaryText: { flexShrink: 1 },
  progress: { marginTop: spacing.sm },
  deleteHint: {
    minWidth: 96,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.error,
  },
}));
