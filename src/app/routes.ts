import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { WordRange } from "@/domain/document/types";
import type { BreathingMinutes, ReadingMode } from "@/domain/library/types";

export type TabParamList = {
  Shelf: undefined;
  Study: { documentId: string } | undefined;
  Learn: undefined;
};

type ReadingParams = {
  documentId: string;
  mode: ReadingMode;
  /** Overrides the stored resume position. */
  startWordIndex?: number;
  /** Starts playback after a lead-in, without a tap on Play. */
  shouldAutoPlay?: boolean;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
  ReadingTest: undefined;
  Paste: undefined;
  SessionSetup: { documentId: string; startWordIndex?: number };
  Breathing: ReadingParams & { breathingMin: BreathingMinutes };
  Reader: ReadingParams & { breathingMin: 0 | BreathingMinutes };
  Recall: { documentId: string; sessionId: string };
  Reread: { documentId: string; range: WordRange };
  Highlights: { documentId: string };
  Review: { documentId: string; isPractice?: boolean };
  Lesson: { lessonId: string };
  Technique: { techniqueId: string };
  Settings: undefined;
  About: undefined;
};

// Features cannot import from src/app, so they receive the route types as globals.
declare global {
  type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
    RootStackParamList,
    RouteName
  >;

  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
