/** Returns the first `length` characters of the text that `slices` form. */
export function joinStart(slices: readonly string[], length: number): string {
  let text = "";
  for (const slice of slices) {
    if (text.length === length) break;
    text += slice.slice(0, length - text.length);
  }
  return text;
}
