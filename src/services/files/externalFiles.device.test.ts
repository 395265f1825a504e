import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";

import { FileTooLargeError } from "../FileTooLargeError";
import { listFiles, resetFileSystem } from "../testing/fileSystem";
import type { ExternalFile } from "../types";
import { createDeviceFilePicker } from "./createDeviceFilePicker";
import { createDeviceIncomingFiles } from "./createDeviceIncomingFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const isIos = Platform.OS === "ios";
const PICKED_URI = isIos
  ? `${Paths.cache.uri}DocumentPicker/1.txt`
  : "content://com.android.providers.downloads/document/1";
const INCOMING_URI = isIos
  ? `${Paths.document.uri}Inbox/My%20notes.txt`
  : "content://com.android.externalstorage/document/primary%3ADownload%2FMy%20notes.txt";

function writeFile(uri: string, content: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

async function readText(file: ExternalFile) {
  return Buffer.from(await file.readBytes()).toString();
}

beforeEach(resetFileSystem);

describe("the file picker", () => {
  async function pickFile(content: string, size: number | undefined = content.length) {
    writeFile(PICKED_URI, content);
    const asset = { uri: PICKED_URI, name: "notes.txt", size, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return (await createDeviceFilePicker().pickFile())!;
  }

  it("resolves with null when the user cancels", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceFilePicker().pickFile()).toBeNull();
  });

  it("offers every file type and lets only iOS copy the file", async () => {
    await pickFile("text");

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: isIos });
  });

  it("reads the picked file", async () => {
    expect(await readText(await pickFile("text"))).toBe("text");
  });

  it("refuses a file by its reported size before copying it", async () => {
    const file = await pickFile("12345");

    await expect(file.readBytes(4)).rejects.toThrow(FileTooLargeError);
    expect(listFiles(Paths.cache).filter((uri) => uri !== PICKED_URI)).toEqual([]);
  });

  it("refuses a file whose size was reported as 0 by its real size", async () => {
    const file = await pickFile("12345", 0);

    expect(file.size).toBeNull();
    await expect(file.readBytes(4)).rejects.toThrow(FileTooLargeError);
  });

  it("reads a large file in parts, more than once", async () => {
    const content = "0123456789".repeat(60_000);
    const file = await pickFile(content);

    for (let pass = 0; pass < 2; pass += 1) {
      const parts = [];
      for await (const part of file.readParts()) parts.push(part);
      expect(parts).toHaveLength(3);
      expect(Buffer.concat(parts).toString()).toBe(content);
    }
  });

  it.each([true, false])("deletes only the app's copies on release (read: %s)", async (isRead) => {
    const file = await pickFile("text");
    if (isRead) await file.readBytes();

    await file.release();

    expect(listFiles(Paths.cache)).toEqual([]);
    expect(new File(PICKED_URI).exists).toBe(!isIos);
  });
});

describe("Open with", () => {
  const waitForPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

  async function subscribe(initialUrl: string | null, incomingFiles = createDeviceIncomingFiles()) {
    writeFile(INCOMING_URI, "text");
    jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
    const files: ExternalFile[] = [];
    incomingFiles.subscribe((file) => files.push(file));
    await waitForPromises();
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    return { files, handleUrl, incomingFiles };
  }

  it("delivers the file that launched the app to the first subscriber only", async () => {
    const first = await subscribe(INCOMING_URI);
    const second = await subscribe(INCOMING_URI, first.incomingFiles);

    expect(first.files).toMatchObject([{ name: "My notes.txt", size: 4 }]);
    expect(second.files).toEqual([]);
  });

  it("delivers the file that starts a second activity in the same process", async () => {
    const first = await subscribe(null);
    const second = await subscribe(INCOMING_URI, first.incomingFiles);

    expect(second.files).toMatchObject([{ name: "My notes.txt" }]);
  });

  it.each([null, INCOMING_URI])(
    "delivers a file that arrives before the subscriber once (initial URL: %s)",
    async (initialUrl) => {
      const incomingFiles = createDeviceIncomingFiles();
      jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: INCOMING_URI });

      const { files } = await subscribe(initialUrl, incomingFiles);

      expect(files).toMatchObject([{ name: "My notes.txt" }]);
    },
  );

  it("copies a file on arrival, so that it outlives the sender's grant", async () => {
    const { files, handleUrl } = await subscribe(null);

    handleUrl({ url: INCOMING_URI });
    await waitForPromises();
    if (!isIos) new File(INCOMING_URI).delete();

    expect(await readText(files[0]!)).toBe("text");
    expect(listFiles(Paths.document)).toEqual([]);
  });

  it.each(["stillpage://study", `${Paths.document.uri}texts/abc/original`])(
    "ignores %s",
    async (url) => {
      expect((await subscribe(url)).files).toEqual([]);
    },
  );

  it("reports an unreadable file when it is read", async () => {
    const { files } = await subscribe(`${INCOMING_URI}.missing`);

    await expect(files[0]!.readBytes()).rejects.toThrow();
  });
});
