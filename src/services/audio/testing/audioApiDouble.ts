/**
 * Stands in for react-native-audio-api, whose own mock accepts every call. This one keeps the
 * queued samples and fails where the native library fails.
 */

type Listener = (event: object) => void;

const NATIVE_LATENCY_MS = 20;

function createSystemState() {
  return {
    contexts: [] as AudioContext[],
    sessionOptions: null as object | null,
    isSessionActive: false,
    isActivationRefused: false,
    isDriverBroken: false,
    hasAudioFocus: false,
    listeners: new Map<Listener, string>(),
  };
}

export const audioSystem = createSystemState();

export function resetAudioSystem() {
  Object.assign(audioSystem, createSystemState());
}

export function emitSystemEvent(name: string, event: object) {
  if (name === "interruption" && !audioSystem.hasAudioFocus) return;
  for (const [listener, eventName] of [...audioSystem.listeners]) {
    if (eventName === name) listener(event);
  }
}

function waitForNativeCall() {
  return new Promise((resolve) => setTimeout(resolve, NATIVE_LATENCY_MS));
}

export const AudioManager = {
  setAudioSessionOptions(options: object) {
    audioSystem.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    await waitForNativeCall();
    if (isActive && audioSystem.isActivationRefused) throw new Error("Session activation failed");
    if (!isActive && audioSystem.contexts.some(({ state }) => state === "running")) {
      throw new Error("Cannot deactivate a session that has running I/O");
    }
    audioSystem.isSessionActive = isActive;
  },
  observeAudioInterruptions(isEnabled: boolean) {
    audioSystem.hasAudioFocus = isEnabled;
  },
  addSystemEventListener(name: string, listener: Listener) {
    audioSystem.listeners.set(listener, name);
    return { remove: () => audioSystem.listeners.delete(listener) };
  },
};

class AudioBuffer {
  samples = new Float32Array();

  constructor(readonly length: number) {}

  copyToChannel(source: Float32Array) {
    // The library copies the whole backing store, whatever the view's offset and length.
    this.samples = new Float32Array(source.buffer.slice(0));
    if (this.samples.length !== this.length) throw new RangeError("Source does not fit the buffer");
  }
}

class AudioNode {
  output: AudioNode | null = null;

  connect(node: AudioNode) {
    this.output = node;
  }
}

class QueueSourceNode extends AudioNode {
  readonly queue: Float32Array[] = [];
  onBufferEnded: (() => void) | null = null;
  isStarted = false;

  start(_when = 0, offset = -1) {
    if (offset < 0) throw new RangeError(`offset must be a finite non-negative number: ${offset}`);
    this.isStarted = true;
  }

  stop() {
    this.isStarted = false;
  }

  enqueueBuffer(buffer: AudioBuffer) {
    this.queue.push(buffer.samples.slice());
  }

  /** Removes and returns the first buffer, as the audio thread does when it has played it. */
  playBuffer() {
    const samples = this.queue.shift()!;
    this.onBufferEnded?.();
    return samples;
  }
}

export class GainNode extends AudioNode {
  /** The initial gain and each scheduled change, in order. */
  readonly events: { value: number; isFade: boolean }[];

  readonly gain = {
    setTargetAtTime: (value: number, _startTime: number, timeConstant: number) =>
      this.events.push({ value, isFade: timeConstant > 0 }),
    setValueAtTime: (value: number) => this.events.push({ value, isFade: false }),
  };

  constructor(context: AudioContext, { gain = 1 } = {}) {
    super();
    this.events = [{ value: gain, isFade: false }];
    context.gainNode = this;
  }
}

export class AudioContext {
  readonly sampleRate = 44_100;
  readonly currentTime = 0;
  readonly destination = new AudioNode();
  readonly source = new QueueSourceNode();
  gainNode: GainNode | null = null;
  state: "suspended" | "running" | "closed" = "suspended";

  constructor() {
    audioSystem.contexts.push(this);
  }

  get isAudible() {
    const isConnected = this.source.output?.output === this.destination;
    const gain = this.gainNode?.events.at(-1)?.value ?? 0;
    return this.state === "running" && this.source.isStarted && isConnected && gain > 0;
  }

  createBufferQueueSource() {
    return this.source;
  }

  createBuffer(_channelCount: number, length: number) {
    return new AudioBuffer(length);
  }

  async resume() {
    if (audioSystem.isDriverBroken) throw new Error("Failed to resume the context");
    if (!audioSystem.isSessionActive) throw new Error("The audio session is not active");
    await this.setState("running");
  }

  suspend() {
    return this.setState("suspended");
  }

  close() {
    return this.setState("closed");
  }

  private async setState(state: AudioContext["state"]) {
    await waitForNativeCall();
    if (this.state === "closed") throw new Error("The context is closed");
    this.state = state;
  }
}
