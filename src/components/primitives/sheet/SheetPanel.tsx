import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, MOTION_DURATION_MS, radii, shadows, sizes, spacing } from "@/theme";

import { getLastPressedView, recordPressedView, scheduleFocus } from "../accessibilityFocus";
import { useAndroidBack } from "../useAndroidBack";
import { useIsTopSheet } from "./SheetHost";

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const BACKDROP_OPACITY = 0.42;
const HANDLE_HEIGHT = spacing.xl;

export interface SheetProps {
  readonly isOpen: boolean;
  /** Called on a tap outside, a drag down, Android's back button and VoiceOver's escape. */
  readonly onClose: () => void;
  /** Accessible name of the sheet. */
  readonly label: string;
  /** False leaves the screen behind undimmed, for sheets that act on the visible text. */
  readonly isDimmed?: boolean;
  /** The sheet fills the screen, and `children` supply their own margins and scrolling. */
  readonly isFullHeight?: boolean;
  /** False when `onClose` may leave the sheet open, such as to ask about unsaved text. */
  readonly isDraggable?: boolean;
  /** Taller content scrolls. */
  readonly maxHeight?: number;
  readonly onHeightChange?: (height: number) => void;
  readonly children: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  label,
  isDimmed = true,
  isFullHeight = false,
  isDraggable = true,
  maxHeight,
  onHeightChange,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const focusRef = useRef<View>(null);
  const animatedIndex = useSharedValue(-1);
  const isTopSheet = useIsTopSheet(isOpen);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? Math.min(1, animatedIndex.get() + 1) * BACKDROP_OPACITY : 0,
  }));

  useAndroidBack(isOpen && isTopSheet, onClose);

  useEffect(() => {
    if (isOpen) {
      const openerRef = getLastPressedView();
      scheduleFocus(focusRef);
      return () => {
        // A sheet that opens in place of this one inherits the opener, since its own unmounts.
        recordPressedView(openerRef);
        scheduleFocus(openerRef);
      };
    }
    sheetRef.current?.close();
  }, [isOpen]);

  const sideMargin = Math.max(insets.left, insets.right, (width - sizes.maxColumnWidth) / 2);

  return (
    <View
      // Flattened, it would get no escape gesture, and each change of `aria-hidden` would reattach
      // its native children, which blurs a focused field.
      collapsable={false}
      role="dialog"
      aria-modal={isOpen && isTopSheet}
      aria-label={label}
      aria-hidden={!(isOpen && isTopSheet)}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.untouchable]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Pressable
        role="button"
        aria-label={t("common.dismiss")}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + spacing.md}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose={isDraggable}
        enableContentPanningGesture={!isFullHeight}
        keyboardBehavior={isFullHeight ? "extend" : "interactive"}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: sideMargin }}
        onClose={() => isOpen && onClose()}
      >
        {/* Screen readers order views by position, so this lies over the first line of content. */}
        <View ref={focusRef} accessible role="heading" aria-label={label} style={styles.heading} />
        {isFullHeight ? (
          <View style={[styles.fullHeightContent, { paddingBottom: insets.bottom }]}>
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <View
              onLayout={({ nativeEvent }) =>
                onHeightChange?.(
                  Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight ?? Infinity),
                )
              }
              style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  untouchable: { pointerEvents: "none" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: "black" },
  heading: {
    position: "absolute",
    top: 0,
    width: "100%",
    height: spacing.xxl,
    pointerEvents: "none",
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
    pointerEvents: "none",
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  handleBar: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.divider },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  fullHeightContent: { flex: 1 },
}));
