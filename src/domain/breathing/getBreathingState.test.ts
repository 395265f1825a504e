import { getBreathingState } from "./getBreathingState";

const MINUTE_MS = 60_000;

it.each([
  [0, "inhale"],
  [1999, "inhale"],
  [2000, "topUp"],
  [2999, "topUp"],
  [3000, "exhale"],
  [8999, "exhale"],
  [9000, "inhale"],
  [53_999, "exhale"],
  [54_000, "rest"],
  [60_000, "rest"],
])("at %i ms of one minute the phase is %s", (elapsedMs, expectedPhase) => {
  expect(getBreathingState(elapsedMs, MINUTE_MS).phase).toBe(expectedPhase);
});

it.each([
  { minutes: 1, cycleCount: 6, restSeconds: 6 },
  { minutes: 3, cycleCount: 20, restSeconds: 0 },
  { minutes: 5, cycleCount: 33, restSeconds: 3 },
])(
  "plays $cycleCount whole cycles and rests for $restSeconds s in $minutes min",
  ({ minutes, cycleCount, restSeconds }) => {
    const phaseBySecond = Array.from(
      { length: minutes * 60 },
      (_, second) => getBreathingState(second * 1000, minutes * MINUTE_MS).phase,
    );
    const cycle = ["inhale", "inhale", "topUp", ...Array(6).fill("exhale")];

    expect(phaseBySecond).toEqual([
      ...Array(cycleCount).fill(cycle).flat(),
      ...Array(restSeconds).fill("rest"),
    ]);
  },
);

it("is empty before the inhale and full before the exhale", () => {
  expect(getBreathingState(0, MINUTE_MS).fullness).toBe(0);
  expect(getBreathingState(3000, MINUTE_MS).fullness).toBe(1);
});

it("changes the fullness by less than 2% from one frame to the next", () => {
  const steps = Array.from({ length: MINUTE_MS / 16 }, (_, frameIndex) =>
    Math.abs(
      getBreathingState((frameIndex + 1) * 16, MINUTE_MS).fullness -
        getBreathingState(frameIndex * 16, MINUTE_MS).fullness,
    ),
  );

  expect(Math.max(...steps)).toBeLessThan(0.02);
});
