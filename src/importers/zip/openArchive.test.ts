import { constants, deflateRawSync } from "node:zlib";

import { buf as computeCrc32 } from "crc-32";
import JSZip from "jszip";

import { createParseContext } from "../parseContext";
import { buildZip } from "../testing/buildZip";
import { createStruct, toBytes, toUint32 } from "../testing/bytes";
import { openArchive } from "./openArchive";

const MEGABYTE = 2 ** 20;
const DEFLATE_METHOD = [8];

/** Builds an archive with the entry "a" of zeros, by repeating one compressed megabyte. */
function buildZipOfZeros(megabyteCount: number, checksum = 0) {
  const toLittleEndian = (value: number) => toUint32(value).reverse();
  const block = deflateRawSync(new Uint8Array(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
  const data = toBytes(...Array(megabyteCount).fill(block), deflateRawSync(""));
  const sizes = [data.length, megabyteCount * MEGABYTE].flatMap(toLittleEndian);
  const header = createStruct(31, {
    0: "PK\x03\x04",
    8: DEFLATE_METHOD,
    18: sizes,
    26: [1],
    30: "a",
  });
  const directory = createStruct(47, {
    0: "PK\x01\x02",
    10: DEFLATE_METHOD,
    16: toLittleEndian(checksum),
    20: sizes,
    28: [1],
    46: "a",
  });
  const directoryRange = [directory.length, header.length + data.length].flatMap(toLittleEndian);
  const end = createStruct(22, { 0: "PK\x05\x06", 8: [1, 0, 1], 12: directoryRange });
  return toBytes(header, data, directory, end);
}

it("unpacks a large entry within the limit", async () => {
  const checksum = computeCrc32(new Uint8Array(20 * MEGABYTE));
  const archive = await openArchive(buildZipOfZeros(20, checksum), createParseContext({}));
  expect((await archive.readBytes("a"))?.length).toBe(20 * MEGABYTE);
});

it("refuses an entry of a gigabyte after its first step", async () => {
  const yieldPoint = jest.fn(async () => {});
  const archive = await openArchive(buildZipOfZeros(1024), {
    yieldPoint,
    reportProgress: () => {},
  });
  await expect(archive.readBytes("a")).rejects.toMatchObject({ reason: "unpackedSize" });
  expect(yieldPoint).toHaveBeenCalledTimes(1);
});

it("refuses an entry with a changed byte", async () => {
  const bytes = await new JSZip().file("a", "Sand").generateAsync({ type: "nodebuffer" });
  bytes.write("L", bytes.indexOf("Sand"));
  const archive = await openArchive(bytes, createParseContext({}));
  await expect(archive.readBytes("a")).rejects.toMatchObject({ reason: "damaged" });
});

it("reads an empty entry", async () => {
  const archive = await openArchive(await buildZip({ a: "" }), createParseContext({}));
  expect(await archive.readBytes("a")).toHaveLength(0);
});

it("refuses an archive with a password", async () => {
  const bytes = await buildZip({ "book.fb2": "Sand" });
  const flagsOffset = Buffer.from(bytes).indexOf("PK\x01\x02") + 8;
  bytes[flagsOffset] = 1;
  await expect(openArchive(bytes, createParseContext({}))).rejects.toMatchObject({
    reason: "password",
  });
});

it("leaves out the metadata that macOS adds", async () => {
  const bytes = await buildZip({ "book.fb2": "Sand", "__MACOSX/._book.fb2": "" });
  expect((await openArchive(bytes, createParseContext({}))).paths).toEqual(["book.fb2"]);
});
