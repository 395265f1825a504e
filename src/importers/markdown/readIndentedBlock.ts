/** The next note or definition, or a blank line before text that is not indented. */
const BLOCK_END = /\n(?=\[\^|: |[ \t]*\n {0,3}\S)/;

/** Reads the block that `prefix` starts in `source`, whose later paragraphs are indented. */
export function readIndentedBlock(source: string, prefix: string): { raw: string; text: string } {
  const [raw = prefix] = source.split(BLOCK_END, 1);
  return { raw, text: raw.slice(prefix.length).replace(/^( {4}|\t)/gm, "") };
}
