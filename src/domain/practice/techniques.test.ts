import { MATERIAL_RULES, validateMaterial } from "./material";
import { TECHNIQUES } from "./techniques";

it("has each of the six techniques once", () => {
  expect(TECHNIQUES.map((technique) => technique.id)).toEqual([
    "loci",
    "acronym",
    "chunking",
    "story",
    "pegwords",
    "fading",
  ]);
});

it.each(TECHNIQUES)("has a valid sample for $id", ({ id, sample }) => {
  expect(validateMaterial(sample.text, MATERIAL_RULES[id])).toBeNull();
});
