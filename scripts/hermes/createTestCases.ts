import type { ImportFailureReason } from "@/importers";
import { buildPdf, drawImage, drawText } from "@/importers/pdf/testing/buildPdf";
import {
  buildSamplePdf,
  buildVerticalPdf,
  VERTICAL_SAMPLE_TEXT,
} from "@/importers/pdf/testing/buildSamplePdf";
import { createAes256Encryption, createRc4Encryption } from "@/importers/pdf/testing/encryption";
import { buildAltChunkDocx, createWebArchive } from "@/importers/testing/buildDocx";
import { buildEncodedSamples } from "@/importers/testing/buildEncodedSamples";
import { buildSampleFile, SAMPLE_FORMATS } from "@/importers/testing/buildSampleFile";
import { createSampleChapters } from "@/importers/testing/sampleText";

/** Enough for several chapters and chunks, and for every importer to yield. */
const SAMPLE_WORD_COUNT = 12_000;

export interface TestCase {
  readonly fileName: string;
  readonly bytes: Uint8Array;
  /** The text of the last block. With these, the two engines cannot pass by failing alike. */
  readonly expectedText?: string;
  readonly expectedFailure?: ImportFailureReason;
}

function createPdfCases(expectedText: string | undefined): TestCase[] {
  const sentence = "The surveyor kept her notes under lock and key.";
  const pages = [drawText({ text: sentence, x: 72, y: 100 })];
  return [
    { fileName: "sample.pdf", bytes: buildSamplePdf(SAMPLE_WORD_COUNT), expectedText },
    {
      fileName: "vertical-cmap.pdf",
      bytes: buildVerticalPdf(),
      expectedText: VERTICAL_SAMPLE_TEXT,
    },
    {
      fileName: "owner-password.pdf",
      bytes: buildPdf({ pages, encryption: createRc4Encryption("") }),
      expectedText: sentence,
    },
    {
      fileName: "owner-password-aes256.pdf",
      bytes: buildPdf({ pages, encryption: createAes256Encryption("") }),
      expectedText: sentence,
    },
    {
      fileName: "user-password.pdf",
      bytes: buildPdf({ pages, encryption: createRc4Encryption("sand") }),
      expectedFailure: "password",
    },
    {
      fileName: "scan.pdf",
      bytes: buildPdf({ pages: [drawImage(0, 0, 612, 792)] }),
      expectedFailure: "scanned",
    },
    {
      fileName: "truncated.pdf",
      bytes: buildPdf({ pages }).slice(0, 200),
      expectedFailure: "damaged",
    },
  ];
}

function createAltChunkCases(): Promise<TestCase[]> {
  const bodies = { "quoted-printable": "<p>Caf=C3=A9</p>", base64: btoa("<p>Caf\xc3\xa9</p>") };
  return Promise.all(
    Object.entries(bodies).map(async ([transferEncoding, body]) => ({
      fileName: `alt-chunk-${transferEncoding}.docx`,
      bytes: await buildAltChunkDocx(
        "message/rfc822",
        createWebArchive(transferEncoding, "utf-8", body),
      ),
      expectedText: "Café",
    })),
  );
}

/** Builds a file for every importer, legacy encoding and kind of PDF failure. */
export async function createTestCases(): Promise<TestCase[]> {
  const expectedText = createSampleChapters(SAMPLE_WORD_COUNT).at(-1)?.paragraphs.at(-1);
  const samples = await Promise.all(
    SAMPLE_FORMATS.map((format) => buildSampleFile(format, SAMPLE_WORD_COUNT)),
  );
  const otherCases = [
    ...samples.map((sample) => ({ ...sample, expectedText })),
    ...(await buildEncodedSamples()),
    ...(await createAltChunkCases()),
  ];
  // pdf.js installs polyfills, which could hide another importer's need for one, or break it.
  const repeatedCases = otherCases.map((testCase) => ({
    ...testCase,
    fileName: `after-pdf-${testCase.fileName}`,
  }));
  return [...otherCases, ...createPdfCases(expectedText), ...repeatedCases];
}
