import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { TrialEndSheet } from "@/features/entitlement";
import { LearnScreen } from "@/features/learn";
import { useReminderSync } from "@/features/settings";
import { ShelfScreen, useStarterDocument } from "@/features/shelf";
import { StudyScreen } from "@/features/study";

import { renderKeyboardLayout } from "./KeyboardLayout";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";
import { useIsIdleInFocus } from "./useIsIdleInFocus";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useStarterDocument();
  useReminderSync();
  // An unvisited Study tab mounts in the background, but never under the Reader.
  const shouldPreloadStudy = useIsIdleInFocus();
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={renderKeyboardLayout}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Shelf" component={ShelfScreen} />
        <Tabs.Screen name="Study" component={StudyScreen} options={{ lazy: !shouldPreloadStudy }} />
        <Tabs.Screen name="Learn" component={LearnScreen} />
      </Tabs.Navigator>
      <TrialEndSheet />
    </>
  );
}
