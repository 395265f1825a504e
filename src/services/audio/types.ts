import type { Voice } from "@/domain/speech/types";

export interface SpeechRequest {
  readonly text: string;
  readonly voice: Voice;
  /** Multiple of the voice's normal speed. */
  readonly speed: number;
}

export interface SpeechListener {
  /** `charIndex` is a UTF-16 offset into the request's text. Some engines never call this. */
  onBoundary(charIndex: number): void;
  onDone(): void;
  /** The engine failed or did not start in time; speech has stopped. */
  onError(): void;
  /** Another app took the audio output, or headphones were unplugged; speech has stopped. */
  onInterruption(): void;
}

export interface Speech {
  /** Empty when the device has no speech engine or the engine does not answer. Never rejects. */
  getVoices(): Promise<readonly Voice[]>;
  /** Replaces the current utterance, and holds the audio session until `stop`. */
  speak(request: SpeechRequest, listener: SpeechListener): void;
  /** Idempotent. The listener of the stopped utterance is not called again. */
  stop(): void;
}

export interface NoiseListener {
  /** Another app took the audio output, or headphones were unplugged; the noise has stopped. */
  onInterruption(): void;
  /** The audio output could not be started. */
  onError(): void;
}

/** The noise of one reading session. Its methods may be called in any order and at any time. */
export interface NoisePlayer {
  /** Fades to the linear `gain`, starting the noise if it is not playing. */
  play(gain: number): void;
  /** Fades out, then releases the audio output. */
  pause(): void;
  /** Releases the audio output without a fade, for when timers are about to be suspended. */
  stop(): void;
  /** Fades out and frees every resource. Later calls do nothing. */
  close(): void;
}

export interface NoiseOutput {
  createPlayer(listener: NoiseListener): NoisePlayer;
}

export interface AudioSessionLease {
  /** Rejects when the system refuses to activate the session, as it does during a call. */
  readonly activation: Promise<void>;
  /** Idempotent. */
  release(): void;
}

/** The system's audio session, which is active while speech or noise holds a lease on it. */
export interface AudioSession {
  acquire(onInterruption: () => void): AudioSessionLease;
}

export interface AudioServices {
  readonly speech: Speech;
  readonly noiseOutput: NoiseOutput;
}
