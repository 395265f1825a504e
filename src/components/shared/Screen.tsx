import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, useContext } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, sizes, spacing } from "@/theme";

import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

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

/** A centred column that stays clear of the safe areas and the keyboard. */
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
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar || isKeyboardOpen ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.safeArea, safeAreaStyle]}>
        <View style={styles.column}>
          {header}
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrollContent, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fixedContent, contentStyle]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: sizes.maxColumnWidth },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
}));
