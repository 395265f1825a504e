/** Stands in for expo-speech. Tests play the engine's part by calling an utterance's callbacks. */

export interface EngineUtterance {
  readonly text: string;
  readonly language?: string;
  readonly voice?: string;
  readonly rate?: number;
  readonly useApplicationAudioSession?: boolean;
  onStart(): void;
  onBoundary(event: { charIndex: number; charLength: number }): void;
  onDone(): void;
  onStopped(): void;
  onError(error: Error): void;
}

function createEngineState() {
  return {
    loadVoices: async (): Promise<object[]> => [],
    /** Every utterance that was received, in order. */
    utterances: [] as EngineUtterance[],
    /** The utterances that have been neither finished nor stopped. */
    queue: [] as EngineUtterance[],
  };
}

export const speechEngine = createEngineState();

export function resetSpeechEngine() {
  Object.assign(speechEngine, createEngineState());
}

export function finishUtterance() {
  speechEngine.queue.shift()!.onDone();
}

export const VoiceQuality = { Default: "Default", Enhanced: "Enhanced" };

export function getAvailableVoicesAsync() {
  return speechEngine.loadVoices();
}

/** Appends to the queue, as both platforms do. */
export function speak(text: string, options: Omit<EngineUtterance, "text">) {
  const utterance = { text, ...options };
  speechEngine.utterances.push(utterance);
  speechEngine.queue.push(utterance);
}

/** Each stopped utterance later receives every callback that some platform sends after a stop. */
export async function stop() {
  for (const utterance of speechEngine.queue.splice(0)) {
    setTimeout(() => {
      utterance.onStart();
      utterance.onBoundary({ charIndex: 1, charLength: 1 });
      utterance.onStopped();
      utterance.onDone();
      utterance.onError(new Error());
    }, 10);
  }
}

export function pause(): never {
  throw new Error("Speech.pause is not available on Android");
}

export function resume(): never {
  throw new Error("Speech.resume is not available on Android");
}
