import { getRequiredWidthEm, splitAtPivot } from "./pivot";

it.each([
  ["a", "", "a"],
  ["of", "o", "f"],
  ["cells", "c", "e"],
  ["across", "ac", "r"],
  ["molecules", "mo", "l"],
  ["transports", "tra", "n"],
  ["concentration", "con", "c"],
  ["photosynthesis", "phot", "o"],
  ["“(cell", "“(c", "e"],
  ["cells.”", "c", "e"],
  ["клетка", "кл", "е"],
  ["1972", "1", "9"],
  ["…", "", "…"],
  ["x\u0304y\u0304z", "x\u0304", "y\u0304"],
  ["👩‍🔬", "", "👩‍🔬"],
])("splits %s after %j at %s", (text, prefix, pivot) => {
  const suffix = text.slice(prefix.length + pivot.length);

  expect(splitAtPivot(text)).toEqual({ prefix, pivot, suffix });
});

it.each(["الخلية", "קרום", "कोशिका", "செல்", "細胞", "さいぼう", "세포", "𠮷"])(
  "leaves %s whole",
  (text) => {
    expect(splitAtPivot(text)).toBeNull();
  },
);

it("requires more width for wide letters than for as many narrow ones", () => {
  const getWidthEm = (text: string) => getRequiredWidthEm(splitAtPivot(text)!);

  expect(getWidthEm("mammomammo")).toBeGreaterThan(2 * getWidthEm("illiilliil"));
});

it("requires width for leading punctuation, which lies on the shorter side", () => {
  const getWidthEm = (text: string) => getRequiredWidthEm(splitAtPivot(text)!);

  expect(getWidthEm("((((a")).toBeGreaterThan(getWidthEm("a))))"));
});
