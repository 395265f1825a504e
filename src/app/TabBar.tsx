import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import { useDueCardCount } from "@/features/study";
import { createStylesHook, radii, sizes, spacing, useTheme } from "@/theme";

import type { TabParamList } from "./routes";

const MAX_BADGE_COUNT = 99;

// iOS has no trait for `tablist` or `tab`: VoiceOver announces the children of a `tabbar` as tabs.
const TAB_LIST_PROPS =
  Platform.OS === "ios"
    ? ({ accessibilityRole: "tabbar" } as const)
    : ({ role: "tablist" } as const);

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Shelf: { selected: "library", unselected: "library-outline" },
  Study: { selected: "calendar", unselected: "calendar-outline" },
  Learn: { selected: "bulb", unselected: "bulb-outline" },
};

/** Grows with the system's text size, which React Navigation's own bar does not. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dueCardCount = useDueCardCount();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {state.routeNames.map((routeName, index) => {
          const name = routeName as keyof TabParamList;
          const isSelected = state.index === index;
          const color = isSelected ? "primary" : "textSecondary";
          const hasBadge = name === "Study" && dueCardCount > 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                hasBadge ? t("app.studyTabLabel", { count: dueCardCount }) : t(`app.tabs.${name}`)
              }
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isShortWindow && styles.inlineTab]}
            >
              <Icon
                name={TAB_ICONS[name][isSelected ? "selected" : "unselected"]}
                size={24}
                color={colors[color]}
              />
              <Text variant={isSelected ? "badge" : "caption"} color={color}>
                {t(`app.tabs.${name}`)}
              </Text>
              {hasBadge && (
                <View style={[styles.badge, !isShortWindow && styles.iconBadge]}>
                  <Text variant="badge" color="onPrimary" isCentered style={styles.badgeText}>
                    {dueCardCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCardCount}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: sizes.maxColumnWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inlineTab: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  iconBadge: { position: "absolute", top: 2, left: "50%", marginLeft: 6 },
  badge: {
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  badgeText: { fontSize: 11, lineHeight: 16 },
}));
