import { createFiller, describePages, stackLines } from "../testing/analyzeRuns";

const BODY = [
  ...createFiller(0, { y: 100 }),
  { text: "The gauge", x: 72, y: 600 },
  { text: "1", x: 117, y: 596, size: 7 },
  { text: "stands under the old bridge and", x: 124, y: 600 },
  { text: "is read by the miller twice a day, in all", x: 72, y: 612 },
];
const NEXT_PAGE = [{ text: "kinds of weather.", x: 72, y: 100 }, ...createFiller(1)];
const PARAGRAPH =
  "paragraph: The gauge stands under the old bridge and is read by the miller twice a day, in all kinds of weather.";

const createNote = (text, size = 8) => [
  { text: "1", x: 72, y: 697, size: 5 },
  { text, x: 76, y: 700, size },
];

it.each([
  ["drawn after the body", [...BODY, ...createNote("A painted post.")]],
  ["drawn before the body", [...createNote("A painted post."), ...BODY]],
  ["with its number drawn last", [...BODY, ...createNote("A painted post.").reverse()]],
  ["in the body's size", [...BODY, ...createNote("A painted post.", 10)]],
  ["whose number is not raised", [...BODY, { text: "1 A painted post.", x: 72, y: 700, size: 8 }]],
])("takes a note %s out of the sentence, with its reference", async (_, page) => {
  expect(await describePages(page, NEXT_PAGE)).toEqual([PARAGRAPH, "note: 1. A painted post."]);
});

it.each(["A post with", "The miller’s"])(
  "joins the note %j to its rest on the next page",
  async (text) => {
    const blocks = await describePages(
      [...BODY, ...createNote(text)],
      [...NEXT_PAGE, { text: "a mark for each foot.", x: 72, y: 700, size: 8 }],
    );
    expect(blocks).toEqual([PARAGRAPH, `note: 1. ${text} a mark for each foot.`]);
  },
);

it("does not take small print on the next page for more of a finished note", async () => {
  const blocks = await describePages(
    [...BODY, ...createNote("See example.org/post")],
    [...NEXT_PAGE, { text: "Printed in Leiden.", x: 72, y: 700, size: 8 }],
  );
  expect(blocks).toEqual([
    PARAGRAPH,
    "note: 1. See example.org/post",
    "paragraph: Printed in Leiden.",
  ]);
});

it("keeps a number at the start of a note's second line in the note", async () => {
  const note = [...createNote("It is as deep as"), { text: "1 fathom.", x: 72, y: 710, size: 8 }];
  expect(await describePages([...BODY, ...note], NEXT_PAGE)).toEqual([
    PARAGRAPH,
    "note: 1. It is as deep as 1 fathom.",
  ]);
});

it("puts a note after the paragraph that refers to it", async () => {
  const page = [
    { text: "It floods.", x: 72, y: 100 },
    { text: "1", x: 122, y: 96, size: 7 },
    ...createFiller(0),
    ...stackLines(["It dries."], { y: 300 }),
    ...createNote("In May."),
  ];
  expect(await describePages(page)).toEqual([
    "paragraph: It floods.",
    "note: 1. In May.",
    "paragraph: It dries.",
  ]);
});

it("keeps a power that has the number of a note", async () => {
  const page = [
    { text: "Take x", x: 72, y: 100 },
    { text: "1", x: 102, y: 96, size: 7 },
    ...createFiller(0),
    ...createNote("In May."),
  ];
  expect(await describePages(page)).toContain("paragraph: Take x¹");
});

it("removes two references with the comma between them", async () => {
  const page = [
    { text: "It floods.", x: 72, y: 100 },
    { text: "1,2", x: 122, y: 96, size: 7 },
    ...createFiller(0),
    ...stackLines(["1 In May.", "2 In June."], { y: 700, size: 8 }),
  ];
  expect(await describePages(page)).toEqual([
    "paragraph: It floods.",
    "note: 1. In May.",
    "note: 2. In June.",
  ]);
});
