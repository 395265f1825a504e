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
const BODY_END = /<\/(?:\w+:)?body\s*>/g;
const NOTE_BODY_NAME = /^(foot|end)?notes$|^comments$/i;
/** XML has only five named entities, but FictionBook files in the wild use this one from HTML. */
const NO_BREAK_SPACE_ENTITY = /&nbsp;/g;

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
  const lastBodyEnd = Array.from(xml.matchAll(BODY_END)).at(-1);
  if (!lastBodyEnd) throw new ImportError("damaged", "The FictionBook file ends inside its body.");
  return xml.slice(0, lastBodyEnd.index).replace(NO_BREAK_SPACE_ENTITY, " ");
}

/** A section of a notes body is one note, or a group of them, such as those of one chapter. */
function listNotes(section: MarkupElement): MarkupElement[] {
  const subsections = findChildren(section, "section");
  return subsections.length > 0 ? subsections.flatMap(listNotes) : [section];
}
