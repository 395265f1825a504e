import type { InitialState } from "@react-navigation/native";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "@/i18n";
import type { Services } from "@/services/types";
import { createStores, StoresProvider } from "@/stores";

import { AppContent } from "./AppContent";
import { AppTheme } from "./AppTheme";

void preventAutoHideAsync();

interface AppProps {
  readonly services: Services;
  /** Defaults to Onboarding on the first launch, and to the Shelf after it. */
  readonly initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: AppProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StoresProvider stores={stores}>
            <AppTheme>
              <AppContent initialNavigationState={initialNavigationState} />
            </AppTheme>
          </StoresProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
