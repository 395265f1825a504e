import { getPointerBox } from "./pointer";

const BOX = { x: 100, y: 0, width: 40, height: 30 };
const NEXT_BOX = { x: 150, y: 0, width: 80, height: 30 };

it("rests under the word at first", () => {
  expect(getPointerBox(BOX, NEXT_BOX, 0.25)).toEqual(BOX);
});

it("passes midway between two words", () => {
  const { x, width } = getPointerBox(BOX, NEXT_BOX, 0.65);

  expect([Math.round(x), Math.round(width)]).toEqual([125, 60]);
});

it("arrives under the next word when the word ends", () => {
  expect(getPointerBox(BOX, NEXT_BOX, 1)).toEqual(NEXT_BOX);
});

it("glides leftwards in right-to-left text", () => {
  expect(getPointerBox(NEXT_BOX, BOX, 0.8).x).toBeLessThan(NEXT_BOX.x);
});

it.each([
  ["on the next row", { ...NEXT_BOX, x: 0, y: 30 }],
  ["absent", null],
])("stays under the word when the next word is %s", (_, nextBox) => {
  expect(getPointerBox(BOX, nextBox, 1)).toEqual(BOX);
});
