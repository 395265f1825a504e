import type { AppLifecycle } from "@/services/types";

import { createEmitter } from "./createEmitter";

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setForeground: emit };
}
