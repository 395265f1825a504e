import type { Voice } from "@/domain/speech/types";
import type { Speech, SpeechListener, SpeechRequest } from "@/services/audio/types";

const NORMAL_WORD_DURATION_MS = 60_000 / 175;

const VOICES: readonly Voice[] = ["en-US", "de-DE", "es-ES", "fr-FR", "ru-RU"].map(
  (languageTag) => ({ identifier: `${languageTag}-local`, languageTag, isEnhanced: false }),
);

export interface FakeSpeech extends Speech {
  voices: readonly Voice[];
  /** "wordEvents" reports each word, "noWordEvents" only the end, and "silent" fails to start. */
  engine: "wordEvents" | "noWordEvents" | "silent";
  readonly requests: readonly SpeechRequest[];
  readonly isSpeaking: boolean;
  /** Simulates an incoming call. */
  interrupt(): void;
}

/** A simulated voice, which makes no sound and reports words on a timer. */
export function createFakeSpeech(): FakeSpeech {
  const requests: SpeechRequest[] = [];
  let currentListener: SpeechListener | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
    currentListener = null;
  }

  function speak(request: SpeechRequest, listener: SpeechListener): void {
    stop();
    requests.push(request);
    currentListener = listener;
    const wordOffsets = Array.from(request.text.matchAll(/\S+/g), (match) => match.index);

    function speakNextWord(): void {
      const wordOffset = wordOffsets.shift();
      if (speech.engine === "silent") {
        stop();
        listener.onError();
      } else if (wordOffset === undefined) {
        listener.onDone();
      } else {
        timer = setTimeout(speakNextWord, NORMAL_WORD_DURATION_MS / request.speed);
        if (speech.engine === "wordEvents") listener.onBoundary(wordOffset);
      }
    }
    timer = setTimeout(speakNextWord, 0);
  }

  const speech: FakeSpeech = {
    voices: VOICES,
    engine: "wordEvents",
    requests,
    get isSpeaking() {
      return currentListener !== null;
    },
    getVoices: async () => speech.voices,
    speak,
    stop,
    interrupt() {
      const listener = currentListener;
      stop();
      listener?.onInterruption();
    },
  };
  return speech;
}
