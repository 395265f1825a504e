import type { Page } from "@playwright/test";

import { getDifferences, getRootMeanSquare } from "../../src/domain/noise/testing/signalAnalysis";

interface AudioRecording {
  readonly context: BaseAudioContext;
  readonly samples: number[];
}

declare global {
  var audioRecordings: AudioRecording[];
}

/** Runs in the page: whatever is connected to an audio output is connected to a recorder too. */
function installRecorder() {
  const processorSource = `registerProcessor("recorder", class extends AudioWorkletProcessor {
    process([[samples = new Float32Array(128)]]) {
      this.port.postMessage(samples);
      return true;
    }
  });`;
  const processorUrl = URL.createObjectURL(
    new Blob([processorSource], { type: "text/javascript" }),
  );
  const { connect } = AudioNode.prototype;
  globalThis.audioRecordings = [];

  async function recordNode(node: AudioNode) {
    const { context } = node;
    const samples: number[] = [];
    audioRecordings.push({ context, samples });
    await context.audioWorklet.addModule(processorUrl);
    if (context.state === "closed") return;
    const recorder = new AudioWorkletNode(context, "recorder", { numberOfOutputs: 0 });
    recorder.port.onmessage = ({ data }) => samples.push(...data);
    node.connect(recorder);
  }

  AudioNode.prototype.connect = function (this: AudioNode, ...args: unknown[]) {
    if (args[0] instanceof AudioDestinationNode) void recordNode(this);
    return Reflect.apply(connect, this, args);
  };
}

/** Call before opening the app. */
export async function recordAudioOutput(page: Page) {
  await page.addInitScript(installRecorder);
}

/** Returns the state of every audio context that the app has connected to the output. */
export function getAudioContextStates(page: Page) {
  return page.evaluate(() => audioRecordings.map(({ context }) => context.state));
}

/** Returns the samples that have reached the output, once there are `minSeconds` of them. */
export async function readAudioOutput(page: Page, minSeconds = 0) {
  await page.waitForFunction(
    (seconds) =>
      audioRecordings.some(({ context, samples }) => samples.length > seconds * context.sampleRate),
    minSeconds,
    { timeout: 60_000 },
  );
  // One string crosses the protocol far faster than an array of numbers.
  const json = await page.evaluate(() => {
    const { context, samples } = audioRecordings[0]!;
    return JSON.stringify({ sampleRate: context.sampleRate, samples });
  });
  return JSON.parse(json) as { sampleRate: number; samples: number[] };
}

/** Returns the level of the latest quarter second that has reached the output. */
export async function readOutputLevel(page: Page) {
  const samples = await page.evaluate(() =>
    audioRecordings.flatMap(({ context, samples }) => samples.slice(-context.sampleRate / 4)),
  );
  // Differences leave out the slow rows, whose level varies too much over so short a time.
  return samples.length < 2 ? 0 : getRootMeanSquare(getDifferences(samples));
}
