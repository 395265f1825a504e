/* global HermesInternal */
// Built-ins that the app's Hermes has and hermes-engine-cli 0.12 lacks. Add nothing else here:
// a program that needs more must fail, because it would fail on a phone.

function defineBuiltin(target, name, value) {
  Object.defineProperty(target, name, { value, writable: true, configurable: true });
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  defineBuiltin(prototype, "at", at);
}

defineBuiltin(globalThis, "queueMicrotask", HermesInternal.enqueueJob);

defineBuiltin(Promise, "allSettled", (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: "fulfilled", value }),
        (reason) => ({ status: "rejected", reason }),
      ),
    ),
  ),
);

defineBuiltin(
  globalThis,
  "TextEncoder",
  class TextEncoder {
    encode(text = "") {
      const binary = unescape(encodeURIComponent(text));
      const bytes = new Uint8Array(binary.length);
      for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
      return bytes;
    }
  },
);
