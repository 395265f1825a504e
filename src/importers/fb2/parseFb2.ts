import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { ImportError } from "../ImportError";
import { joinStart } from "../joinStart";
import { parseMarkup } from "../markup/parseMarkup";
import { parseMetadataXml } from "../markup/parseMetadataXml";
import {
  findChild,
  findChildren,
  findDescendant,
  findDescendants,
  getText,
  type MarkupElement,
} from "../markup/tree";
import { walkTree } from "../markup/walkTree";
import { createPercentReporter, forEachInBatches, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { Fb2Visitor } from "./Fb2Visitor";

const DESCRIPTION_SEARCH_LENGTH = 64 * 1024;
const TITLE_INFO = /<((?:\w+:)?title-info)\b[^]*?<\/\1>/;
const MAX_TAG_LENGTH = 32;
const NOTE_BODY_NAME = /^((foot|end)?notes|comments|примечания|комментарии|сноски)$/i;

export async function parseFb2(
  slices: readonly string[],
  context: ParseContext,
): Promise<ParsedDocument> {
  const onFractionParsed = createPercentReporter(context);
  const bodySlices = await cutAfterBodies(slices, context);
  const root = await parseMarkup(bodySlices, { syntax: "xml", onFractionParsed }, context);
  const bodies = findDescendants(root, "body");
  const noteBodies = bodies
    .slice(1)
    .filter(({ attributes }) => NOTE_BODY_NAME.test(attributes.name ?? ""));
  const notes = noteBodies.flatMap((body) => findChildren(body, "section").flatMap(listNotes));
  const notesById = new Map(notes.map((note) => [note.attributes.id ?? "", note]));

  const writer = new BlockWriter();
  const visitor = new Fb2Visitor(writer, notesById);
  for (const body of bodies) {
    const isReadAsNotes = noteBodies.includes(body) && findChild(body, "section") !== undefined;
    if (!isReadAsNotes) await walkTree(body, visitor, context);
  }
  await forEachInBatches(notes, context, (note) => visitor.writeRemainingNote(note));

  const titleInfo = parseMetadataXml([
    TITLE_INFO.exec(joinStart(slices, DESCRIPTION_SEARCH_LENGTH))?.[0] ?? "",
  ]);
  return createParsedDocument({
    blocks: writer.blocks,
    title: getText(findDescendant(titleInfo, "book-title") ?? ""),
    languageTag: getText(findDescendant(titleInfo, "lang") ?? ""),
  });
}

/** Drops the Base64 images that follow the bodies, which are most of an illustrated file. */
async function cutAfterBodies(slices: readonly string[], context: ParseContext): Promise<string[]> {
  for (let index = slices.length - 1; index >= 0; index -= 1) {
    // The overlap finds a tag that lies across two slices.
    const text = (slices[index] ?? "") + (slices[index + 1] ?? "").slice(0, MAX_TAG_LENGTH);
    const nameOffset = text.lastIndexOf("body>");
    const tagOffset = nameOffset < 0 ? -1 : text.lastIndexOf("<", nameOffset);
    if (tagOffset >= 0) {
      if (text.charAt(tagOffset + 1) !== "/") break;
      return [...slices.slice(0, index), text.slice(0, tagOffset)];
    }
    await context.yieldPoint();
  }
  throw new ImportError("damaged", "The FictionBook file ends inside a body.");
}

/** A section of a notes body is one note, or a group of them, such as those of one chapter. */
function listNotes(section: MarkupElement): MarkupElement[] {
  const subsections = findChildren(section, "section");
  const isGroup = subsections.length > 0 && !findChild(section, "p");
  return isGroup ? subsections.flatMap(listNotes) : [section];
}
