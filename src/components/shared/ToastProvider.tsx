import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, MOTION_DURATION_MS, radii, shadows, sizes, spacing } from "@/theme";

import { Text, Touchable } from "../primitives";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** A screen reader's user has to move the focus to an action first. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;
/** A sheet that closes with the toast returns the focus, which cuts off an earlier announcement. */
const ANNOUNCEMENT_DELAY_MS = 2 * MOTION_DURATION_MS;

interface Toast {
  readonly message: string;
  /** The toast closes before an action's `onPress` runs. */
  readonly actions?: readonly { readonly label: string; readonly onPress: () => void }[];
}

const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Shows one toast at a time, below the header, where no keyboard hides it. A tap dismisses it. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const actionDurationMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_ACTION_DURATION_MS
    : ACTION_DURATION_MS;

  useEffect(() => {
    if (!toast) return;
    const labels = toast.actions?.map(({ label }) => label) ?? [];
    const announcement =
      labels.length === 0
        ? toast.message
        : t("common.toastWithActions", { message: toast.message, actions: labels.join(", ") });
    const timers = [
      setTimeout(
        () => AccessibilityInfo.announceForAccessibility(announcement),
        ANNOUNCEMENT_DELAY_MS,
      ),
      setTimeout(
        () => setToast(null),
        labels.length === 0 ? MESSAGE_DURATION_MS : actionDurationMs,
      ),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [toast, actionDurationMs, t]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + sizes.header + spacing.md }]}>
          <Animated.View
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            role="status"
            style={styles.toast}
          >
            <Pressable accessible={false} onPress={() => setToast(null)} style={styles.message}>
              <Text variant="secondary" color="background" numberOfLines={4}>
                {toast.message}
              </Text>
            </Pressable>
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

/** Showing null dismisses the current toast. */
export function useShowToast(): (toast: Toast | null) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useShowToast must be called inside ToastProvider.");
  return showToast;
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  container: {
    position: "absolute",
    left: spacing.screen,
    right: spacing.screen,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    width: "100%",
    maxWidth: sizes.maxColumnWidth - 2 * spacing.screen,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * fontScale,
    paddingVertical: 14,
    paddingHorizontal: spacing.sm,
  },
  action: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm * fontScale,
  },
}));
