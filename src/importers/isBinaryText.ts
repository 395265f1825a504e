import { joinStart } from "./joinStart";

const SAMPLE_LENGTH = 4096;
/** Random bytes have about 10% control characters, and old text files a stray one or two. */
const MAX_CONTROL_SHARE = 0.02;
const MAX_UNDECODED_SHARE = 0.2;

/** Whether decoded `slices` came from something other than text in the assumed encoding. */
export function isBinaryText(slices: readonly string[]): boolean {
  const sample = joinStart(slices, SAMPLE_LENGTH);
  const controlCount = sample.match(/[\0-\x08\x0e-\x19\x1b-\x1f]/g)?.length ?? 0;
  const undecodedCount = sample.match(/\ufffd/g)?.length ?? 0;
  return (
    controlCount > sample.length * MAX_CONTROL_SHARE ||
    undecodedCount > sample.length * MAX_UNDECODED_SHARE
  );
}
