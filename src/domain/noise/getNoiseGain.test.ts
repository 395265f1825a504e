import { DEFAULT_PREFERENCES } from "../library/preferences";
import { getNoiseGain } from "./getNoiseGain";

const toDecibels = (gain: number) => 20 * Math.log10(gain);

it("is silent at volume 0 and below unity at volume 1", () => {
  expect(getNoiseGain(0, false)).toBe(0);
  expect(getNoiseGain(1, false)).toBeLessThan(1);
});

it("attenuates by more than 15 dB at the default volume", () => {
  expect(toDecibels(getNoiseGain(DEFAULT_PREFERENCES.noiseVolume, false))).toBeLessThan(-15);
});

it("lowers the noise by 8 dB under speech", () => {
  expect(toDecibels(getNoiseGain(0.5, true) / getNoiseGain(0.5, false))).toBeCloseTo(-8, 0);
});
