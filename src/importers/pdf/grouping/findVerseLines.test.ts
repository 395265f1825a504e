import { describePages, stackLines } from "../testing/analyzeRuns";

const STANZA = [
  "The river brings the sand to me,",
  "And lays it down beside the weir;",
  "It keeps the silt to feed the sea",
  "And does so every single year.",
];

it("keeps the lines of each stanza, although they are equally long", async () => {
  expect(await describePages([...stackLines(STANZA), ...stackLines(STANZA, { y: 260 })])).toEqual(
    Array(2).fill(`verse: ${STANZA.join("\n")}`),
  );
});

it.each([
  [
    "prose whose lines start with nouns",
    [
      "Der Fluss trägt den feinen",
      "Sand aus den Bergen in das",
      "Tal und legt ihn dort am",
      "Wehr wieder ab.",
    ],
  ],
  [
    "a list of names",
    [
      "Ann Miller, Ben Carter,",
      "Cy Dunn, Dora Everett,",
      "Eve Fisher, Finn Grant,",
      "Gus Hill and Ida Jones.",
    ],
  ],
])("joins %s", async (_, texts) => {
  expect(await describePages(stackLines(texts))).toEqual([`paragraph: ${texts.join(" ")}`]);
});
