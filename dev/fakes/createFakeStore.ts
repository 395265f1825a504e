import type { Store, StoreResult } from "@/services/types";

export interface FakeStore extends Store {
  /** The status of each answer. Starts as "ok". */
  answer: StoreResult["status"];
  delayMs: number;
  readonly calls: (keyof Store)[];
}

export function createFakeStore(): FakeStore {
  async function respond(method: keyof Store): Promise<StoreResult> {
    const { answer, delayMs } = store;
    store.calls.push(method);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return answer === "ok" ? { status: answer, token: "fake-purchase-token" } : { status: answer };
  }

  const store: FakeStore = {
    answer: "ok",
    delayMs: 0,
    calls: [],
    getProduct: () => respond("getProduct"),
    buy: () => respond("buy"),
    restore: () => respond("restore"),
  };
  return store;
}
