import type { Store, StoreResult } from "./types";

/** The app includes no billing library. To sell the purchase, implement `Store` in this file. */
export function createDeviceBillingStore(): Store {
  async function reportUnavailable(): Promise<StoreResult> {
    return { status: "unavailable" };
  }
  return { getProduct: reportUnavailable, buy: reportUnavailable, restore: reportUnavailable };
}
