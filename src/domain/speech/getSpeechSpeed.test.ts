import { getSpeechSpeed } from "./getSpeechSpeed";

it.each([
  [100, 0.6],
  [140, 0.8],
  [175, 1],
  [350, 2],
  [600, 2],
])("converts %i wpm to a speed of %d", (wpm, expectedSpeed) => {
  expect(getSpeechSpeed(wpm)).toBe(expectedSpeed);
});
