import { BREATHING_PATTERN, createBreathingPattern } from "./pattern";

it("uses a 2 s inhale, a 1 s top-up and a 6 s exhale", () => {
  expect(BREATHING_PATTERN).toEqual({ inhale: 2000, topUp: 1000, exhale: 6000 });
});

it("accepts an exhale that is 1 ms longer than both inhales", () => {
  expect(createBreathingPattern({ inhale: 2000, topUp: 1000, exhale: 3001 }).exhale).toBe(3001);
});

it.each([3000, 2500])("rejects an exhale of %i ms after 3000 ms of inhaling", (exhale) => {
  expect(() => createBreathingPattern({ inhale: 2000, topUp: 1000, exhale })).toThrow(
    `exhale (${exhale} ms) must be longer than inhale plus topUp (3000 ms)`,
  );
});

it.each([0, -1000, NaN, Infinity])("rejects a phase duration of %d ms", (topUp) => {
  expect(() => createBreathingPattern({ inhale: 2000, topUp, exhale: 6000 })).toThrow(
    "topUp must be a positive duration",
  );
});
