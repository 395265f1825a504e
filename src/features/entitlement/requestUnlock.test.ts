import { requestUnlock, STORE_TIMEOUT_MS } from "./requestUnlock";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function succeedAfter(delayMs) {
  return () =>
    new Promise((resolve) =>
      setTimeout(() => resolve({ status: "ok", token: "receipt" }), delayMs),
    );
}

it("waits for an answer that arrives just before 15 s", async () => {
  const status = requestUnlock(succeedAfter(14_999), jest.fn());
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await status).toBe("ok");
});

it("reports unavailable after 15 s without an answer", async () => {
  const status = requestUnlock(succeedAfter(15_001), jest.fn());
  await jest.advanceTimersByTimeAsync(15_001);
  expect(await status).toBe("unavailable");
});

it("unlocks when a success arrives after the timeout", async () => {
  const onUnlock = jest.fn();
  void requestUnlock(succeedAfter(2 * STORE_TIMEOUT_MS), onUnlock);
  await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT_MS);
  expect(onUnlock).toHaveBeenCalledWith("receipt");
});

it("reports a rejected request as unavailable", async () => {
  expect(await requestUnlock(() => Promise.reject(new Error("offline")), jest.fn())).toBe(
    "unavailable",
  );
});

it("does not unlock after a cancelled request", async () => {
  const onUnlock = jest.fn();
  await requestUnlock(async () => ({ status: "cancelled" }), onUnlock);
  expect(onUnlock).not.toHaveBeenCalled();
});
