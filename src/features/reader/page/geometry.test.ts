import { findNearestBoxIndex, getEdgeScrollSpeed, mergeLineBoxes } from "./geometry";

const createBox = (x: number, y: number, width = 50) => ({ x, y, width, height: 30 });

describe("findNearestBoxIndex", () => {
  const boxes = [createBox(0, 0), createBox(50, 0), createBox(100, 0), createBox(0, 30)];

  it.each([
    ["inside a word", { x: 60, y: 10 }, 1],
    ["in the margin before a line", { x: -20, y: 10 }, 0],
    ["after a short line, under a word of the line above", { x: 120, y: 35 }, 3],
    ["above the text", { x: 110, y: -80 }, 2],
    ["below the text", { x: 140, y: 400 }, 3],
  ])("finds the word for a point %s", (_, point, expected) => {
    expect(findNearestBoxIndex(boxes, point)).toBe(expected);
  });

  it("follows the boxes of a right-to-left line", () => {
    expect(findNearestBoxIndex([createBox(50, 0), createBox(0, 0)], { x: 10, y: 10 })).toBe(1);
  });
});

describe("mergeLineBoxes", () => {
  it("gives one box for each line", () => {
    const boxes = [createBox(100, 0), createBox(150, 0.5), createBox(0, 30)];

    expect(mergeLineBoxes(boxes)).toEqual([createBox(100, 0, 100), createBox(0, 30)]);
  });

  it("grows leftwards on a right-to-left line", () => {
    expect(mergeLineBoxes([createBox(50, 0), createBox(0, 0)])).toEqual([createBox(0, 0, 100)]);
  });
});

it.each([
  [-200, -0.6],
  [28, -0.3],
  [56, 0],
  [544, 0],
  [572, 0.3],
  [900, 0.6],
])("scrolls a 600-point viewport, with the finger at %i, by %d points/ms", (y, expected) => {
  expect(getEdgeScrollSpeed(y, 600)).toBeCloseTo(expected);
});
