import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";

import { SheetHost, SheetProvider } from "@/components/primitives";
import { DialogProvider, ToastProvider } from "@/components/shared";
import { EntitlementProvider } from "@/features/entitlement";
import { CardEditorProvider } from "@/features/highlights";
import { ImportProvider } from "@/features/import";
import { useTheme } from "@/theme";

import { RootNavigator } from "./RootNavigator";
import { WriteFailureLayout } from "./WriteFailureLayout";

const DOCUMENT_TITLE = { enabled: false };

/** The navigator, inside the providers that screens and sheets share. */
export function AppNavigation({
  initialState,
}: {
  readonly initialState?: InitialState;
}): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<NavigationTheme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.pivot,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
    >
      <SheetProvider>
        <ToastProvider>
          <DialogProvider>
            <EntitlementProvider>
              <ImportProvider>
                <CardEditorProvider>
                  <SheetHost>
                    <WriteFailureLayout>
                      <RootNavigator />
                    </WriteFailureLayout>
                  </SheetHost>
                </CardEditorProvider>
              </ImportProvider>
            </EntitlementProvider>
          </DialogProvider>
        </ToastProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
