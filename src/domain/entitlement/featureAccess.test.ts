import { canChooseFreeDocument, canUseFeature, type FeatureRequest } from "./featureAccess";
import { recordPurchase, startTrial } from "./tier";
import { INITIAL_ENTITLEMENT } from "./types";

const now = Date.UTC(2027, 2, 10);
const starter = { id: "starter", isStarter: true };
const first = { id: "first", isStarter: false };
const second = { id: "second", isStarter: false };
const LIMITED_REQUESTS: FeatureRequest[] = [
  { feature: "lineMode" },
  { feature: "speech" },
  { feature: "addDocument" },
  { feature: "readDocument", documentId: "second" },
];

describe.each(LIMITED_REQUESTS)("$feature with two documents", (request) => {
  it.each([
    { tier: "free", entitlement: INITIAL_ENTITLEMENT, expected: false },
    { tier: "trial", entitlement: startTrial(INITIAL_ENTITLEMENT, now), expected: true },
    { tier: "trialEnded", entitlement: startTrial(INITIAL_ENTITLEMENT, 0), expected: false },
    { tier: "purchased", entitlement: recordPurchase(INITIAL_ENTITLEMENT, "t"), expected: true },
  ])("is $expected in the $tier tier", ({ entitlement, expected }) => {
    expect(canUseFeature(request, { entitlement, documents: [first, second], now })).toBe(expected);
  });
});

describe("the free tier", () => {
  const entitlement = { ...INITIAL_ENTITLEMENT, freeDocumentId: "first" };

  it.each([
    { documents: [starter], expected: true },
    { documents: [starter, first], expected: false },
  ])("does not count the starter when adding: $expected", ({ documents, expected }) => {
    const context = { entitlement, documents, now };
    expect(canUseFeature({ feature: "addDocument" }, context)).toBe(expected);
  });

  it.each([
    { documentId: "starter", expected: true },
    { documentId: "first", expected: true },
    { documentId: "second", expected: false },
  ])("reads $documentId among several: $expected", ({ documentId, expected }) => {
    const context = { entitlement, documents: [starter, first, second], now };
    expect(canUseFeature({ feature: "readDocument", documentId }, context)).toBe(expected);
  });

  it("reads the only document of the user's own without a choice", () => {
    const context = { entitlement, documents: [starter, second], now };
    expect(canUseFeature({ feature: "readDocument", documentId: "second" }, context)).toBe(true);
  });
});

it.each([
  { choice: null, expected: true },
  { choice: { isFinished: true, examDate: null }, expected: true },
  { choice: { isFinished: false, examDate: "2027-03-09" }, expected: true },
  { choice: { isFinished: false, examDate: "2027-03-10" }, expected: false },
  { choice: { isFinished: false, examDate: null }, expected: false },
])("allows a new free document after $choice: $expected", ({ choice, expected }) => {
  expect(canChooseFreeDocument(choice, "2027-03-10")).toBe(expected);
});
