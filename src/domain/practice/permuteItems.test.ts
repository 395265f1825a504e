import { permuteItems } from "./permuteItems";

it.each([2, 3, 4, 5, 10])("reorders %i items and keeps them all", (length) => {
  const items = Array.from({ length }, (_, index) => index);
  expect(permuteItems(items)).not.toEqual(items);
  expect(permuteItems(items).sort()).toEqual(items);
});
