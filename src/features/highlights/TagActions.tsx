import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { ListRow } from "@/components/shared";
import { spacing, useTheme } from "@/theme";

export interface TagAction {
  readonly icon: IconName;
  readonly title: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

interface TagActionsProps {
  readonly actions: readonly TagAction[];
  /** True puts the actions side by side, instead of one on each row. */
  readonly isInline: boolean;
}

/** What can be done with an existing highlight, other than changing its tag. */
export function TagActions({ actions, isInline }: TagActionsProps): ReactNode {
  if (actions.length === 0) return null;
  const ActionView = isInline ? InlineAction : RowAction;
  return (
    <View style={isInline && styles.inlineActions}>
      {actions.map((action) => (
        <ActionView key={action.title} {...action} />
      ))}
    </View>
  );
}

function RowAction(action: TagAction): ReactNode {
  return <ListRow {...action} trailing={null} />;
}

function InlineAction({ icon, title, isDestructive, onPress }: TagAction): ReactNode {
  const { colors } = useTheme();
  const color = isDestructive ? "error" : "primary";
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.inlineAction}>
      <Icon name={icon} size={18} color={colors[color]} />
      <Text variant="smallLabel" color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inlineActions: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.screen,
  },
  inlineAction: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
