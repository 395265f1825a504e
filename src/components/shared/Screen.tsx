import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, useContext, useState } from "react";
import { type ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, sizes, spacing } from "@/theme";

import { FormScrollView } from "../primitives";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";
import { useIsShortWindow } from "./useIsShortWindow";

interface ScreenProps {
  readonly header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  readonly footer?: ReactNode;
  /** False when `children` supply their own margins and scrolling. */
  readonly isScrollable?: boolean;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly scrollRef?: Ref<ScrollView>;
  readonly children: ReactNode;
}

/** A centred column that stays clear of the safe areas. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardOpen = useIsKeyboardOpen();
  // In a short window, the keyboard leaves no room for both a header and a field.
  const isHeaderHidden = useIsShortWindow() && isKeyboardOpen;
  const [isOverflowing, setIsOverflowing] = useState(false);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar || isKeyboardOpen ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={styles.column}>
        <View style={isHeaderHidden && styles.hidden}>{header}</View>
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            onOverflowChange={setIsOverflowing}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  hidden: { display: "none" },
  column: { flex: 1, width: "100%", maxWidth: sizes.maxColumnWidth },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: "transparent",
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
