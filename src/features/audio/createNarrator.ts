import { selectVoice } from "@/domain/speech/selectVoice";
import type { SpeechPassage, Voice } from "@/domain/speech/types";
import { createUtterance, findSpokenWordIndex, isPronounceable } from "@/domain/speech/utterance";
import type { Speech } from "@/services/audio/types";

/** The silence that stands in for punctuation without words. */
const SILENCE_MS = 300;
/** Holding a speed button sends many steps; only the last one restarts the utterance. */
const SPEED_DEBOUNCE_MS = 400;

export type SpeechFailure = "noEngine" | "noVoice" | "engineError";

interface NarratorListener {
  onWord(wordIndex: number): void;
  /** Every word of the passage has been spoken. */
  onDone(): void;
  onFailure(failure: SpeechFailure): void;
  onInterruption(): void;
}

export interface Narrator {
  /** Replaces the passage that is being spoken. */
  play(passage: SpeechPassage, listener: NarratorListener): void;
  setSpeed(speed: number): void;
  stop(): void;
}

interface Narration {
  readonly passage: SpeechPassage;
  readonly listener: NarratorListener;
  wordIndex: number;
}

/** Speaks passages of a document in `languageCode`, and reports the word that the voice is at. */
export function createNarrator(speech: Speech, languageCode: string | null): Narrator {
  let narration: Narration | null = null;
  let voice: Voice | null = null;
  let speed = 1;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
    narration = null;
    speech.stop();
  }

  function reportFailure({ listener }: Narration, failure: SpeechFailure): void {
    stop();
    // The next attempt selects again, since the user may install or remove a voice meanwhile.
    voice = null;
    listener.onFailure(failure);
  }

  function speakFrom(current: Narration, startWordIndex: number, selectedVoice: Voice): void {
    clearTimeout(timer);
    const { passage, listener } = current;
    if (startWordIndex >= passage.startWordIndex + passage.words.length) {
      narration = null;
      listener.onDone();
      return;
    }

    const utterance = createUtterance(passage, startWordIndex);
    const onDone = (): void => speakFrom(current, utterance.range.end, selectedVoice);
    if (isPronounceable(utterance)) {
      speech.speak(
        { text: utterance.text, voice: selectedVoice, speed },
        {
          onBoundary: (charIndex) => advanceTo(current, findSpokenWordIndex(utterance, charIndex)),
          onDone,
          onError: () => reportFailure(current, "engineError"),
          onInterruption() {
            stop();
            listener.onInterruption();
          },
        },
      );
    } else {
      timer = setTimeout(onDone, SILENCE_MS);
    }
    advanceTo(current, startWordIndex);
  }

  /** Engines report a number or an abbreviation several times, and not always in order. */
  function advanceTo(current: Narration, wordIndex: number): void {
    if (wordIndex <= current.wordIndex) return;
    current.wordIndex = wordIndex;
    current.listener.onWord(wordIndex);
  }

  async function selectVoiceAndSpeak(current: Narration): Promise<void> {
    const voices = await speech.getVoices();
    if (narration !== current) return;
    voice = selectVoice(voices, languageCode, Intl.DateTimeFormat().resolvedOptions().locale);
    if (voice === null) reportFailure(current, voices.length === 0 ? "noEngine" : "noVoice");
    else speakFrom(current, current.passage.startWordIndex, voice);
  }

  return {
    play(passage, listener) {
      stop();
      narration = { passage, listener, wordIndex: passage.startWordIndex - 1 };
      if (voice === null) void selectVoiceAndSpeak(narration);
      else speakFrom(narration, passage.startWordIndex, voice);
    },
    setSpeed(nextSpeed) {
      if (nextSpeed === speed) return;
      speed = nextSpeed;
      const [current, selectedVoice] = [narration, voice];
      if (current === null || selectedVoice === null) return;
      clearTimeout(timer);
      timer = setTimeout(
        () => speakFrom(current, current.wordIndex, selectedVoice),
        SPEED_DEBOUNCE_MS,
      );
    },
    stop,
  };
}
