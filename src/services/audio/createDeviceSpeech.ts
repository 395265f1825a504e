import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import { getLanguageCode } from "@/domain/speech/selectVoice";
import type { Voice } from "@/domain/speech/types";

import type {
  AudioSession,
  AudioSessionLease,
  Speech,
  SpeechListener,
  SpeechRequest,
} from "./types";

/** expo-speech reports neither an engine that never initialises nor a rejected utterance. */
const ENGINE_TIMEOUT_MS = 5000;
/** Above its default, the iOS rate scale is about five times steeper than the speed. */
const IOS_RATE_STEEPNESS = 5;

function getEngineRate(speed: number): number {
  return Platform.OS === "ios" && speed > 1 ? 1 + (speed - 1) / IOS_RATE_STEEPNESS : speed;
}

function getVoices(): Promise<readonly Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), ENGINE_TIMEOUT_MS);
    void ExpoSpeech.getAvailableVoicesAsync()
      .catch(() => [])
      .then((voices) => {
        clearTimeout(timer);
        resolve(
          voices.map(({ identifier, language, quality }) => ({
            identifier,
            languageTag: language,
            isEnhanced: quality === ExpoSpeech.VoiceQuality.Enhanced,
          })),
        );
      });
  });
}

export function createDeviceSpeech(audioSession: AudioSession): Speech {
  /** Incremented on each cancellation: the engine's callbacks can arrive after `stop`. */
  let generation = 0;
  let isUtteranceInFlight = false;
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let lease: AudioSessionLease | null = null;
  let currentListener: SpeechListener | null = null;

  function cancelUtterance(): void {
    generation += 1;
    clearTimeout(startTimer);
    // The engine queues utterances, and runs `stop` and a following `speak` in call order.
    if (isUtteranceInFlight) void ExpoSpeech.stop();
    isUtteranceInFlight = false;
  }

  function stop(): void {
    cancelUtterance();
    lease?.release();
    lease = null;
  }

  function handleInterruption(): void {
    stop();
    currentListener?.onInterruption();
  }

  function handleError(): void {
    stop();
    currentListener?.onError();
  }

  function speak({ text, voice, speed }: SpeechRequest, listener: SpeechListener): void {
    cancelUtterance();
    currentListener = listener;
    const utteranceGeneration = generation;

    function ignoreWhenStale<Args extends unknown[]>(callback: (...args: Args) => void) {
      return (...args: Args): void => {
        if (generation === utteranceGeneration) callback(...args);
      };
    }

    function startUtterance(): void {
      isUtteranceInFlight = true;
      ExpoSpeech.speak(text, {
        // Android cannot parse a tag with a region, and keeps the previous rate when it is omitted.
        language: getLanguageCode(voice.languageTag),
        voice: voice.identifier,
        rate: getEngineRate(speed),
        onStart: ignoreWhenStale(() => clearTimeout(startTimer)),
        onBoundary: ignoreWhenStale((event: { charIndex: number }) =>
          listener.onBoundary(event.charIndex),
        ),
        onDone: ignoreWhenStale(() => {
          clearTimeout(startTimer);
          isUtteranceInFlight = false;
          listener.onDone();
        }),
        // A stop that this service did not request comes from another user of the engine.
        onStopped: ignoreWhenStale(handleInterruption),
        onError: ignoreWhenStale(handleError),
      });
    }

    startTimer = setTimeout(handleError, ENGINE_TIMEOUT_MS);
    lease ??= audioSession.acquire(handleInterruption);
    lease.activation.then(ignoreWhenStale(startUtterance)).catch(ignoreWhenStale(handleError));
  }

  return { getVoices, speak, stop };
}
