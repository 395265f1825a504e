import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";

import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { useFeatureAccess } from "@/features/entitlement";
import { useStores } from "@/stores";

/** `startWordIndex` overrides the resume position. A locked document opens the upgrade prompt. */
type StartAction = (documentId: string, startWordIndex?: number) => void;

interface StartOptions {
  readonly canBreathe: boolean;
  readonly shouldAutoPlay: boolean;
}

interface SessionStarter {
  readonly openSessionSetup: StartAction;
  /** Plays with the last settings; breathing comes only before the day's first session. */
  readonly continueReading: StartAction;
  /** Replaces Session setup with the session that it describes. */
  readonly startFromSetup: StartAction;
}

export function useStartSession(): SessionStarter {
  const stores = useStores();
  const navigation = useNavigation();
  const { requireFeature } = useFeatureAccess();

  function getFirstScreen(
    documentId: string,
    startWordIndex: number | undefined,
    { canBreathe, shouldAutoPlay }: StartOptions,
  ): ["Breathing" | "Reader", object] {
    const { defaultMode, isBreathingOn, breathingMinutes } = stores.getLibrary().preferences;
    const breathingMin = isBreathingOn && canBreathe ? breathingMinutes : 0;
    return [
      breathingMin > 0 ? "Breathing" : "Reader",
      { documentId, mode: defaultMode, startWordIndex, breathingMin, shouldAutoPlay },
    ];
  }

  function hasReadToday(): boolean {
    const today = toCalendarDate(stores.services.clock.now());
    return stores
      .getLibrary()
      .documents.some(
        ({ lastReadAt }) => lastReadAt !== null && toCalendarDate(lastReadAt) === today,
      );
  }

  function guardAction(action: StartAction): StartAction {
    return (documentId, startWordIndex) =>
      requireFeature({ feature: "readDocument", documentId }, () =>
        action(documentId, startWordIndex),
      );
  }

  return {
    openSessionSetup: guardAction((documentId, startWordIndex) =>
      navigation.navigate("SessionSetup", { documentId, startWordIndex }),
    ),
    continueReading: guardAction((documentId, startWordIndex) => {
      const options = { canBreathe: !hasReadToday(), shouldAutoPlay: true };
      navigation.dispatch(
        CommonActions.navigate(...getFirstScreen(documentId, startWordIndex, options)),
      );
    }),
    startFromSetup: guardAction((documentId, startWordIndex) => {
      const options = { canBreathe: true, shouldAutoPlay: false };
      navigation.dispatch(
        StackActions.replace(...getFirstScreen(documentId, startWordIndex, options)),
      );
    }),
  };
}
