import type { InitialState } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useLoadStatus, useStores } from "@/stores";
import { useAppFonts } from "@/theme";

import { AppNavigation } from "./AppNavigation";
import { ErrorBoundary } from "./ErrorBoundary";
import { ErrorScreen } from "./ErrorScreen";

interface AppContentProps {
  readonly initialNavigationState?: InitialState;
}

/** Holds the splash screen until the fonts and the stored data have loaded. */
export function AppContent({ initialNavigationState }: AppContentProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const loadStatus = useLoadStatus();
  const areFontsSettled = useAppFonts();
  const isSettled = areFontsSettled && loadStatus !== "loading";

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (loadStatus !== "ready") {
    return (
      <ErrorScreen
        title={t(`app.loadError.${loadStatus}.title`)}
        message={t(`app.loadError.${loadStatus}.message`)}
        actionLabel={t("common.tryAgain")}
        onAction={stores.load}
      />
    );
  }
  return (
    <ErrorBoundary
      renderFallback={(reset) => (
        <ErrorScreen
          title={t("app.crash.title")}
          message={t("app.crash.message")}
          actionLabel={t("app.crash.action")}
          onAction={reset}
        />
      )}
      renderContent={(hasRecovered) => (
        <AppNavigation initialState={hasRecovered ? undefined : initialNavigationState} />
      )}
    />
  );
}
