import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/shared";
import { useHasFailedWrite, useStores } from "@/stores";
import { createStylesHook, sizes, spacing } from "@/theme";

import { NavigatorOffsetContext } from "./KeyboardLayout";

/** Shows a banner above every screen for as long as a change could not be stored. */
export function WriteFailureLayout({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const hasFailedWrite = useHasFailedWrite();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => (hasFailedWrite ? { ...insets, top: 0 } : insets),
    [hasFailedWrite, insets],
  );
  const bannerInsets = {
    marginTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.layout}>
      {hasFailedWrite && (
        <View
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          style={bannerInsets}
        >
          <View style={styles.column}>
            <Banner
              icon="warning-outline"
              tone="unclear"
              message={t("app.writeFailure")}
              action={{ label: t("common.tryAgain"), onPress: stores.flush }}
            />
          </View>
        </View>
      )}
      <NavigatorOffsetContext value={hasFailedWrite ? insets.top + bannerHeight : 0}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </NavigatorOffsetContext>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxColumnWidth,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
}));
