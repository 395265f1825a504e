import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { ImportError } from "../ImportError";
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
const NOTE_BODY_NAME = /^((foot|end)?notes|comments|примечания|комментарии|сноски)$/i;

export async function parseFb2(xml: string, context: ParseContext): Promise<ParsedDocument> {
  const onFractionParsed = createPercentReporter(context);
  const root = await parseMarkup(cutAfterBodies(xml), { syntax: "xml", onFractionParsed }, context);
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

  const titleInfo = parseMetadataXml(
    TITLE_INFO.exec(xml.slice(0, DESCRIPTION_SEARCH_LENGTH))?.[0] ?? "",
  );
  return createParsedDocument({
    blocks: writer.blocks,
    title: getText(findDescendant(titleInfo, "book-title") ?? ""),
    languageTag: getText(findDescendant(titleInfo, "lang") ?? ""),
  });
}

/** Drops the Base64 images that follow the bodies, which are most of an illustrated file. */
function cutAfterBodies(xml: string): string {
  const nameOffset = xml.lastIndexOf("body>");
  const tagOffset = xml.lastIndexOf("<", nameOffset);
  if (nameOffset < 0 || xml.charAt(tagOffset + 1) !== "/") {
    throw new ImportError("damaged", "The FictionBook file ends inside a body.");
  }
  return xml.slice(0, tagOffset);
}

/** A section of a notes body is one note, or a group of them, such as those of one chapter. */
function listNotes(section: MarkupElement): MarkupElement[] {
  const subsections = findChildren(section, "section");
  const isGroup = subsections.length > 0 && !findChild(section, "p");
  return isGroup ? subsections.flatMap(listNotes) : [section];
}
