import { getInitial, matchPhrase } from "./initials";

const LAKES = ["Huron", "Ontario", "Michigan"];

it.each([
  ["“Hello", "H"],
  ["e\u0301cole", "e\u0301"],
  ["1789", "1"],
])("takes the initial of %j", (text, expected) => {
  expect(getInitial(text)).toBe(expected);
});

it.each([
  ["hom", ["H", "O", "M"], null],
  ["H.O.M.", ["H", "O", "M"], null],
  ["happy owls — “Munch”!", ["happy", "owls", "“Munch”!"], null],
  ["Happy owls", ["Happy", "owls"], null],
  ["Happy cats munch", ["Happy"], "cats"],
  ["Happy owls munch mice", ["Happy", "owls", "munch"], "mice"],
  ["", [], null],
])("matches the phrase %j", (phrase, cues, mismatch) => {
  expect(matchPhrase(LAKES, phrase)).toEqual({ cues, mismatch });
});
