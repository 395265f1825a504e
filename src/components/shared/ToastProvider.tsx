import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, MOTION_DURATION_MS, radii, shadows, sizes, spacing } from "@/theme";

import { Text, Touchable } from "../primitives";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

interface Toast {
  readonly message: string;
  /** The toast closes before an action's `onPress` runs. */
  readonly actions?: readonly { readonly label: string; readonly onPress: () => void }[];
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Shows one toast at a time, below the header, where it covers no control and no keyboard hides it. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.actions ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + sizes.header + spacing.xs }]}>
          <Animated.View
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            role="status"
            style={styles.toast}
          >
            <Text variant="secondary" color="background" numberOfLines={4} style={styles.message}>
              {toast.message}
            </Text>
            {toast.actions?.map(({ label, onPress }) => (
              <Touchable
                key={label}
                onPress={() => {
                  setToast(null);
                  onPress();
                }}
                style={styles.action}
              >
                <Text variant="smallLabel" color="primaryTint">
                  {label}
                </Text>
              </Touchable>
            ))}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useShowToast must be called inside ToastProvider.");
  return showToast;
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    width: "100%",
    maxWidth: 480,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
  message: { flexGrow: 1, flexBasis: 140, marginVertical: 14, marginHorizontal: spacing.sm },
  action: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.sm },
}));
