import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { BreathingScreen } from "@/features/breathing";
import { HighlightsScreen } from "@/features/highlights";
import { PasteScreen } from "@/features/import";
import { LessonScreen, TechniqueScreen } from "@/features/learn";
import { OnboardingScreen, ReadingTestScreen } from "@/features/onboarding";
import { ReaderScreen, RereadScreen } from "@/features/reader";
import { ReviewScreen } from "@/features/review";
import { RecallScreen, SessionSetupScreen } from "@/features/session";
import { AboutScreen, SettingsScreen } from "@/features/settings";
import { useLibrary } from "@/stores";

import { renderKeyboardLayout } from "./KeyboardLayout";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen uses a native modal presentation, which would cover the sheets and toasts.
const FADE_OPTIONS = { animation: "fade" } as const;
const TASK_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;
// The iOS back swipe competes with dragging over text to select it.
const NO_SWIPE_OPTIONS = { gestureEnabled: false } as const;
const SESSION_OPTIONS = { ...FADE_OPTIONS, ...NO_SWIPE_OPTIONS } as const;

export function RootNavigator(): ReactNode {
  const hasCompletedOnboarding = useLibrary((library) => library.hasCompletedOnboarding);
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? "Tabs" : "Onboarding"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={FADE_OPTIONS} />
      <Stack.Group screenLayout={renderKeyboardLayout}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="ReadingTest" component={ReadingTestScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Paste" component={PasteScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="SessionSetup" component={SessionSetupScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Breathing" component={BreathingScreen} options={SESSION_OPTIONS} />
        <Stack.Screen name="Reader" component={ReaderScreen} options={SESSION_OPTIONS} />
        <Stack.Screen name="Recall" component={RecallScreen} options={SESSION_OPTIONS} />
        <Stack.Screen name="Reread" component={RereadScreen} options={NO_SWIPE_OPTIONS} />
        <Stack.Screen name="Highlights" component={HighlightsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="Technique" component={TechniqueScreen} options={TASK_OPTIONS} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
