import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { listFiles, resetFileSystem } from "../testing/fileSystem";
import { createDeviceDocumentFiles } from "./createDeviceDocumentFiles";
import { createDeviceSharing } from "./createDeviceSharing";

const mockGetNativeModule = jest.fn();

jest.mock("expo", () => ({
  requireOptionalNativeModule: (name: string) => mockGetNativeModule(name),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  resetFileSystem();
  mockGetNativeModule.mockReset().mockReturnValue(null);
  jest.mocked(shareAsync).mockClear();
});

describe("document files", () => {
  it("stores text under the document directory, never in the cache", async () => {
    const files = createDeviceDocumentFiles();

    await files.writeText("abc", "index.json", "細胞");

    expect(await files.readText("abc", "index.json")).toBe("細胞");
    expect(listFiles(Paths.document)).toEqual([`${Paths.document.uri}texts/abc/index.json`]);
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  it("writes a large file in parts of at most 256 KB", async () => {
    const bytes = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
    const file = new File(Paths.cache, "sample");
    file.create();
    const write = jest.spyOn(Object.getPrototypeOf(file.open()), "writeBytes");

    await createDeviceDocumentFiles().writeBytes("abc", "original", bytes);

    expect(write.mock.calls.map(([part]) => (part as Uint8Array).length)).toEqual([
      262_144, 262_144, 75_712,
    ]);
    const storedBytes = await new File(Paths.document, "texts/abc/original").bytes();
    expect(Buffer.compare(storedBytes, bytes)).toBe(0);
  });

  it("excludes the texts directory from the phone's backup once", async () => {
    const excludeFromBackup = jest.fn();
    mockGetNativeModule.mockReturnValue({ excludeFromBackup });
    const files = createDeviceDocumentFiles();

    await files.writeText("abc", "a", "");
    await files.writeText("def", "a", "");

    expect(mockGetNativeModule).toHaveBeenCalledWith("BackupExclusion");
    expect(excludeFromBackup.mock.calls).toEqual([[expect.stringMatching(/\/texts\/?$/)]]);
  });

  it("rejects the read of a missing file", async () => {
    await expect(createDeviceDocumentFiles().readText("abc", "a")).rejects.toThrow();
  });

  it("lists no document before the first write", async () => {
    expect(await createDeviceDocumentFiles().listDocumentIds()).toEqual([]);
  });

  it("deletes one document, also when it is already gone", async () => {
    const files = createDeviceDocumentFiles();
    await files.writeText("abc", "a", "");
    await files.writeText("def", "a", "");

    await files.deleteDocument("abc");
    await files.deleteDocument("abc");

    expect(await files.listDocumentIds()).toEqual(["def"]);
  });

  it("deletes one file, also when it is already gone", async () => {
    const files = createDeviceDocumentFiles();
    await files.writeText("abc", "a", "");
    await files.writeText("abc", "b", "");

    await files.deleteFile("abc", "a");
    await files.deleteFile("abc", "a");

    expect(listFiles(Paths.document)).toEqual([`${Paths.document.uri}texts/abc/b`]);
  });

  it("clears the copies left by the picker and by sharing", async () => {
    new Directory(Paths.cache, "DocumentPicker").create();
    new File(Paths.cache, "DocumentPicker/copy.pdf").create();
    await createDeviceSharing().shareTextFile({
      fileName: "a.csv",
      mimeType: "text/csv",
      content: "",
    });

    await createDeviceDocumentFiles().clearCache();

    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

describe("sharing", () => {
  function getSharedFile() {
    return new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  }

  it("shares the parts of a text as one named file", async () => {
    async function* createParts() {
      yield "one\n";
      yield "二\n";
    }

    await createDeviceSharing().shareTextFile({
      fileName: "Cell notes.csv",
      mimeType: "text/csv",
      content: createParts(),
    });

    expect(getSharedFile().name).toBe("Cell notes.csv");
    expect(await getSharedFile().text()).toBe("one\n二\n");
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: "text/csv" });
  });

  it("shares nothing and keeps no partial file when the content fails", async () => {
    async function* createParts() {
      yield "one\n";
      throw new Error("Read failed.");
    }

    const result = createDeviceSharing().shareTextFile({
      fileName: "backup",
      mimeType: "text/plain",
      content: createParts(),
    });

    await expect(result).rejects.toThrow("Read failed.");
    expect(shareAsync).not.toHaveBeenCalled();
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  it("shares a copy of a stored file inside the cache, whatever its name", async () => {
    await createDeviceDocumentFiles().writeText("abc", "original", "content");

    await createDeviceSharing().shareDocumentFile({
      documentId: "abc",
      storedFileName: "original",
      fileName: "../../notes.pdf",
    });

    expect(listFiles(Paths.cache)).toEqual([getSharedFile().uri]);
    expect(getSharedFile().name).toBe("_._.._notes.pdf");
    expect(await getSharedFile().text()).toBe("content");
  });
});
