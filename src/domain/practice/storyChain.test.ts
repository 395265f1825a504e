import { countLinkedItems } from "./storyChain";

it.each([
  [["Wheel", "Paper"], "", 0],
  [["Wheel", "Paper"], "Two WHEELS, wrapped in paper.", 2],
  [["Wheel", "Paper"], "Paper fell on a wheel", 1],
  [["Ear", "Eye"], "I heard an eye", 0],
  [["Ear", "Eye"], "I heard an ear", 1],
  [["Ox", "Ox"], "An ox", 1],
  [["X-ray tube", "Ox"], "An x ray tube hit an ox", 2],
  [["猫", "犬"], "大きな猫が犬を見た", 2],
])("for %j in %j counts %i", (items, story, expected) => {
  expect(countLinkedItems(items, story)).toBe(expected);
});
