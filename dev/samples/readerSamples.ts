import type { SourceBlock } from "@/domain/document/source";

const OSMOSIS_PARAGRAPH =
  "The model we use today was proposed by Singer and Nicolson in 1972. Osmosis is the movement of water across a membrane toward the side with more solute. It costs the cell no energy.";

/** The index of "membrane" in `OSMOSIS_BLOCKS`. */
export const MEMBRANE_WORD_INDEX = 24;

export const OSMOSIS_BLOCKS: readonly SourceBlock[] = [
  { kind: "heading", level: 1, text: "The plasma membrane" },
  { kind: "paragraph", text: OSMOSIS_PARAGRAPH, sourcePageStarts: [{ label: "87", offset: 0 }] },
];

/** One of each block that playback pauses at or passes over. */
export const MIXED_BLOCKS: readonly SourceBlock[] = [
  { kind: "paragraph", text: "Cells differ." },
  { kind: "note", text: "Viruses are not cells." },
  { kind: "figure", text: "A border of leaves" },
  { kind: "paragraph", text: "Compare them." },
  { kind: "figure", text: "Figure 4.2 An animal cell beside a plant cell.", isCaptioned: true },
  { kind: "paragraph", text: "Sizes vary." },
  { kind: "tableRow", text: "Cell\tWidth\tWall" },
  { kind: "tableRow", text: "Bacterium\t2 µm\tYes" },
  { kind: "tableRow", text: "Red blood cell\t8 µm\tNo" },
  { kind: "paragraph", text: "Volume follows." },
  { kind: "preformatted", text: "def volume(radius):\n    return 4 / 3 * pi * radius ** 3" },
  { kind: "paragraph", text: "That is all." },
];

export const LONG_SENTENCE =
  "When a leaf has wilted in the heat of the afternoon, and the soil around the roots has been watered again, water moves from the soil into the root hairs, from the root hairs into the vessels of the stem, and from the vessels into every cell of the blade, where it presses the membrane against the wall until the whole leaf, which an hour before hung like wet paper, stands out flat to the light once more.";

const ORGANELLE_ROWS = [
  "Nucleus\tDouble\t6 micrometres\tStores the instructions\t1831",
  "Mitochondrion\tDouble\t1 micrometre\tReleases energy\t1857",
  "Ribosome\t\t25 nanometres\tAssembles proteins\t1955",
];

/** Too wide for a phone, and long enough to reach a third page. */
export const WIDE_TABLE_BLOCKS: readonly SourceBlock[] = [
  { kind: "heading", level: 1, text: "Parts of a cell" },
  { kind: "tableRow", text: "Organelle\tMembrane\tTypical width\tJob\tDescribed" },
  ...Array.from({ length: 32 }, () => ORGANELLE_ROWS)
    .flat()
    .map((text): SourceBlock => ({ kind: "tableRow", text })),
];
