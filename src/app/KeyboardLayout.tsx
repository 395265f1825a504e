import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { useHasOpenSheet } from "@/components/primitives";

/** The distance from the top of the window to the top of the navigator. */
export const NavigatorOffsetContext = createContext(0);

/**
 * The `screenLayout` that keeps a route above the keyboard. It wraps the route, and not `Screen`,
 * because a `KeyboardAvoidingView` that mounts while the keyboard is open adds no padding.
 */
export function renderKeyboardLayout({ children }: { readonly children: ReactNode }): ReactElement {
  return <KeyboardLayout>{children}</KeyboardLayout>;
}

function KeyboardLayout({ children }: { readonly children: ReactNode }): ReactNode {
  const navigatorOffset = useContext(NavigatorOffsetContext);
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard of a sheet or of another route must not reflow this one.
      enabled={isFocused && !hasOpenSheet}
      keyboardVerticalOffset={navigatorOffset}
      style={styles.layout}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
