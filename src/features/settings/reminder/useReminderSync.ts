import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useStores } from "@/stores";

import { syncReminder } from "./syncReminder";
import { useForegroundEffect } from "./useForegroundEffect";

/** Keeps the daily reminder scheduled and opens Study on a tap. Call it in the Tabs screen. */
export function useReminderSync(): void {
  const stores = useStores();
  const navigation = useNavigation();

  // Android does not move an alarm when the time zone changes, so each foreground reschedules it.
  useForegroundEffect(() => syncReminder(stores));

  useEffect(
    () =>
      stores.services.reminders.subscribeToTaps(() =>
        navigation.navigate("Tabs", { screen: "Study" }, { pop: true }),
      ),
    [stores, navigation],
  );
}
