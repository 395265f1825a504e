import type { SystemFont } from "@/services/types";

import { createEmitter } from "./createEmitter";

export interface FakeSystemFont extends SystemFont {
  setScale(scale: number): void;
}

export function createFakeSystemFont(): FakeSystemFont {
  const changes = createEmitter();
  let currentScale = 1;
  return {
    getScale: () => currentScale,
    subscribe: changes.subscribe,
    setScale(scale) {
      currentScale = scale;
      changes.emit();
    },
  };
}
