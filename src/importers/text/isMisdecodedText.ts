import { joinStart } from "../joinStart";

const SAMPLE_LENGTH = 16 * 1024;
/** A decoder returns a C1 control or the replacement character for a byte that it does not define. */
const UNDEFINED_BYTE = /[\x80-\x9f\ufffd]/g;
/** A capital after small letters, as in "donÕt", or a sign after a letter, as in "tr„gt". */
const MISPLACED_CHARACTER = /[a-z]{2}[À-ÖØ-ÞŠŽŸ]|[a-zà-ÿ][‚ƒ„†‡ˆ‰¢¤¥¦¨¬¯][a-zà-ÿ¢-¯]/g;
/** Shares of the non-ASCII characters. A few stray ones are no reason to refuse a text. */
const MAX_UNDEFINED_SHARE = 0.005;
const MAX_MISPLACED_SHARE = 0.04;
const MIN_MISPLACED_COUNT = 2;

/** Whether `slices` were decoded with the wrong code page. chardet knows none of DOS and Mac OS. */
export function isMisdecodedText(slices: readonly string[]): boolean {
  const sample = joinStart(slices, SAMPLE_LENGTH);
  const nonAsciiCount = sample.replace(/[\0-\x7f]+/g, "").length;
  const undefinedCount = sample.match(UNDEFINED_BYTE)?.length ?? 0;
  const misplacedCount = sample.match(MISPLACED_CHARACTER)?.length ?? 0;
  return (
    undefinedCount > nonAsciiCount * MAX_UNDEFINED_SHARE ||
    (misplacedCount >= MIN_MISPLACED_COUNT && misplacedCount > nonAsciiCount * MAX_MISPLACED_SHARE)
  );
}
