import { AudioManager } from "react-native-audio-api";

import type { AudioSession } from "./types";

/** Takes audio focus on Android and observes interruptions; returns the function that undoes it. */
function observeInterruptions(onInterruption: () => void): () => void {
  AudioManager.observeAudioInterruptions(true);
  const subscriptions = [
    AudioManager.addSystemEventListener("interruption", ({ type }) => {
      if (type === "began") onInterruption();
    }),
    AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
      if (reason === "OldDeviceUnavailable") onInterruption();
    }),
  ];
  return () => {
    for (const subscription of subscriptions) subscription?.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

export function createDeviceAudioSession(): AudioSession {
  const holders = new Set<{ onInterruption: () => void }>();
  /** Not null exactly while the session is active. */
  let stopObserving: (() => void) | null = null;
  let lastTransition = Promise.resolve();

  async function activate(): Promise<void> {
    if (holders.size === 0 || stopObserving !== null) return;
    // The playback category keeps speech audible when the iOS silent switch is on.
    AudioManager.setAudioSessionOptions({ iosCategory: "playback", iosMode: "default" });
    await AudioManager.setAudioSessionActivity(true);
    stopObserving = observeInterruptions(() => {
      for (const holder of [...holders]) holder.onInterruption();
    });
  }

  async function deactivate(): Promise<void> {
    if (holders.size > 0 || stopObserving === null) return;
    stopObserving();
    stopObserving = null;
    await AudioManager.setAudioSessionActivity(false);
  }

  /**
   * Transitions run one at a time, and a failed one does not block the next. Each reads `holders`
   * when it runs, so a release that an acquire follows in the same tick changes nothing.
   */
  function enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = lastTransition.then(runTransition);
    lastTransition = transition.catch(() => undefined);
    return transition;
  }

  return {
    acquire(onInterruption) {
      const holder = { onInterruption };
      holders.add(holder);
      return {
        activation: enqueueTransition(activate),
        release() {
          if (holders.delete(holder)) void enqueueTransition(deactivate);
        },
      };
    },
  };
}
