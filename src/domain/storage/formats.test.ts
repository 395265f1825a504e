import { INITIAL_LIBRARY } from "../library/library";
import { DEFAULT_PREFERENCES } from "../library/preferences";
import { EMPTY_PROGRESS } from "../progress/types";
import { LIBRARY_FORMAT, PROGRESS_FORMAT } from "./formats";
import { FORMAT_VERSION, NewerFormatError, parseStoredValue } from "./storedFormat";

function parsePreferences(preferences: object) {
  return parseStoredValue(LIBRARY_FORMAT, { ...INITIAL_LIBRARY, preferences }, FORMAT_VERSION)
    .preferences;
}

it("gives a preference that was not stored its default", () => {
  expect(parsePreferences({ wpm: 300 })).toEqual({ ...DEFAULT_PREFERENCES, wpm: 300 });
});

it("clamps a preference to its range", () => {
  expect(parsePreferences({ wpm: 0, fontSize: 900 })).toMatchObject({ wpm: 100, fontSize: 32 });
});

it.each(["24:00", "7:00", "07:00:00"])("rejects the reminder time %s", (reminderTime) => {
  expect(() => parsePreferences({ reminderTime })).toThrow("reminderTime");
});

it("migrates a value of the previous version before validating it", () => {
  const migrations = {
    [FORMAT_VERSION - 1]: (progressWord: unknown) => ({ ...EMPTY_PROGRESS, progressWord }),
  };

  const progress = parseStoredValue({ ...PROGRESS_FORMAT, migrations }, 7, FORMAT_VERSION - 1);

  expect(progress.progressWord).toBe(7);
});

it("refuses a newer version", () => {
  expect(() => parseStoredValue(PROGRESS_FORMAT, EMPTY_PROGRESS, FORMAT_VERSION + 1)).toThrow(
    NewerFormatError,
  );
});
