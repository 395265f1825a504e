import { checkList } from "./checkList";

const toTargets = (...items: string[]) => items.map((item) => ({ item }));
const getStatuses = (...parameters: Parameters<typeof checkList>) =>
  checkList(...parameters).map((result) => result.status);

describe("an ordered list", () => {
  it.each([
    ["X-ray", "x ray"],
    ["X-ray", "XRAY!"],
    ["Newton’s law", " newton's law. "],
    ["Кремль", "кремль"],
    ["Café", "cafe\u0301"],
  ])("accepts %j typed as %j", (item, answer) => {
    expect(getStatuses(toTargets(item), [answer])).toEqual(["correct"]);
  });

  it.each([
    ["C++", "C"],
    ["año", "ano"],
    ["Rat", ""],
  ])("rejects %j typed as %j", (item, answer) => {
    expect(getStatuses(toTargets(item), [answer])).toEqual(["missed"]);
  });

  it("marks swapped items as misplaced", () => {
    expect(getStatuses(toTargets("a", "b", "c"), ["a", "c", "b"])).toEqual([
      "correct",
      "misplaced",
      "misplaced",
    ]);
  });

  it("counts one answer for only one copy of a repeated item", () => {
    expect(getStatuses(toTargets("a", "a"), ["", "a"])).toEqual(["missed", "correct"]);
  });

  it("reports the wrong answer beside the missed item", () => {
    expect(checkList(toTargets("Rat", "Ox"), ["Rat", " Cow "])[1]).toEqual({
      status: "missed",
      wrongAnswer: "Cow",
    });
  });
});

describe("a grouped list", () => {
  const targets = [
    { item: "Rib", groupIndex: 0 },
    { item: "Skull", groupIndex: 0 },
    { item: "Iris", groupIndex: 1 },
  ];

  it("accepts any order within a group", () => {
    expect(getStatuses(targets, ["skull", "rib", "iris"])).toEqual(Array(3).fill("correct"));
  });

  it("marks an item in another group as misplaced", () => {
    expect(getStatuses(targets, ["rib", "iris", ""])).toEqual(["correct", "missed", "misplaced"]);
  });

  it("pairs a wrong answer with a missed item of its group", () => {
    expect(checkList(targets, ["skull", "hip", "iris"])[0]?.wrongAnswer).toBe("hip");
  });
});
