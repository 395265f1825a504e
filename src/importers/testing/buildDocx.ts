import { buildZip, type ZipEntries } from "./buildZip";

const NAMESPACE = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"`;
const RELATIONSHIP_TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const HEADING_STYLE = `<w:style w:type="paragraph" w:styleId="Heading1"><w:name w:val="heading 1"/></w:style>`;

export const ALT_CHUNK = `<w:altChunk r:id="r4"/>`;

/** The content of each part's root element. */
interface DocxOptions {
  readonly body: string;
  readonly styles?: string;
  readonly numbering?: string;
  readonly footnotes?: string;
  readonly title?: string;
  readonly documentName?: string;
  /** Further entries, by their path. */
  readonly entries?: ZipEntries;
}

export function buildDocx(options: DocxOptions): Promise<Uint8Array> {
  const { body, styles = HEADING_STYLE, numbering = "", footnotes = "" } = options;
  const { title = "River Notes", documentName = "document.xml" } = options;
  return buildZip({
    "[Content_Types].xml": `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"/>`,
    "_rels/.rels": `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
      <Relationship Id="r1" Type="${RELATIONSHIP_TYPES}/officeDocument" Target="/word/${documentName}"/>
      </Relationships>`,
    "docProps/core.xml": `<cp:coreProperties><dc:title>${title}</dc:title></cp:coreProperties>`,
    [`word/${documentName}`]: createPart("document", `<w:body>${body}</w:body>`),
    "word/styles.xml": createPart("styles", styles),
    "word/numbering.xml": createPart("numbering", numbering),
    "word/footnotes.xml": createPart("footnotes", footnotes),
    ...options.entries,
  });
}

/** Builds a file whose `body` may insert `content`, of the MIME type `contentType`, as `ALT_CHUNK`. */
export function buildAltChunkDocx(
  contentType: string,
  content: string | Uint8Array,
  body = ALT_CHUNK,
): Promise<Uint8Array> {
  const entries = {
    "[Content_Types].xml": `<Types><Override PartName="/word/chunk.dat" ContentType="${contentType}"/></Types>`,
    "word/_rels/document.xml.rels": `<Relationships><Relationship Id="r4" Type="${RELATIONSHIP_TYPES}/aFChunk" Target="chunk.dat"/></Relationships>`,
    "word/chunk.dat": content,
  };
  return buildDocx({ body, entries });
}

/** Returns an MHT file with a page, whose `body` is already in `transferEncoding`, and an image. */
export function createWebArchive(transferEncoding: string, charset: string, body: string): string {
  return [
    'MIME-Version: 1.0\r\nContent-Type: multipart/related; type="text/html"; boundary="=_part"\r\n',
    `--=_part\r\nContent-Transfer-Encoding: ${transferEncoding}`,
    `Content-Type: text/html;\r\n charset="${charset}"\r\n\r\n${body}`,
    "--=_part\r\nContent-Type: image/png\r\n\r\niVBORw0K",
    "--=_part--",
  ].join("\r\n");
}

export function createRun(text: string, properties = ""): string {
  return `<w:r>${properties && `<w:rPr>${properties}</w:rPr>`}<w:t xml:space="preserve">${text}</w:t></w:r>`;
}

/** `content` is either markup or the text of a single run. */
export function createParagraph(content: string, properties = ""): string {
  const runs = content.startsWith("<") ? content : createRun(content);
  return `<w:p>${properties && `<w:pPr>${properties}</w:pPr>`}${runs}</w:p>`;
}

function createPart(rootName: string, content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?><w:${rootName} ${NAMESPACE}>${content}</w:${rootName}>`;
}
