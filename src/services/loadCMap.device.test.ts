import { getCMapAsset } from "./getCMapAsset";
import { loadCMap } from "./loadCMap";

// `require.context`, which finds the asset, exists only in Metro.
jest.mock("./getCMapAsset");
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    bytes: async () => (uri === "file:///cache/H.bcmap" ? Uint8Array.of(7) : null),
  })),
}));

const mockAsset = (localUri) =>
  getCMapAsset.mockReturnValue({ downloadAsync: async () => ({ localUri }) });

it("reads the asset from the file that expo-asset provides", async () => {
  mockAsset("file:///cache/H.bcmap");
  expect(await loadCMap("H")).toEqual(Uint8Array.of(7));
});

it("rejects when the asset has no file", async () => {
  mockAsset(null);
  await expect(loadCMap("H")).rejects.toThrow('CMap "H"');
});
