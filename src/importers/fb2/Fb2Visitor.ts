import type { BlockStyle } from "../blocks/BlockList";
import type { BlockWriter } from "../blocks/BlockWriter";
import { cleanAltText } from "../blocks/cleanAltText";
import { findChild, getAttribute, getText, isElement, type MarkupElement } from "../markup/tree";
import { SKIP, type TreeVisitor, type Visit } from "../markup/walkTree";

const MAX_NOTE_MARK_LENGTH = 8;
const MAX_BOLD_TITLE_LENGTH = 80;

/** Writes FictionBook bodies to `writer`, each note after the block that first refers to it. */
export class Fb2Visitor implements TreeVisitor {
  private readonly writer: BlockWriter;
  private readonly notesById: ReadonlyMap<string, MarkupElement>;
  private readonly writtenNotes = new Set<MarkupElement>();
  /** The title of each open body and section, from the outermost. Poems have titles too. */
  private readonly sectionTitles: (MarkupElement | undefined)[] = [];

  constructor(writer: BlockWriter, notesById: ReadonlyMap<string, MarkupElement>) {
    this.writer = writer;
    this.notesById = notesById;
  }

  /** Appends `note` unless a link has already placed it. */
  writeRemainingNote(note: MarkupElement): void {
    this.addNote(note);
    this.writer.writeDeferredBlocks();
  }

  visitText(text: string): void {
    this.writer.appendText(text);
  }

  visitElement(element: MarkupElement): Visit {
    const { writer } = this;
    switch (element.name) {
      case "body":
      case "section":
        return this.visitSection(element);
      case "title":
        return this.visitTitle(element);
      case "p":
        return this.visitParagraph(element);
      case "subtitle":
      case "text-author":
      case "date":
      case "empty-line":
        return this.visitBlock(element, undefined);
      case "epigraph":
      case "cite":
      case "annotation":
        return this.visitBlock(element, { kind: "quotation" });
      case "stanza":
        return this.visitBlock(element, { kind: "verse" });
      case "v":
        return { children: element.children, onExit: () => writer.endLine() };
      case "table":
        return { children: element.children, onExit: () => writer.writeDeferredBlocks() };
      case "tr":
        return this.visitBlock(element, { kind: "tableRow" });
      case "td":
      case "th":
        return { children: element.children, onExit: () => writer.breakCell() };
      case "image":
        writer.addFigure(cleanAltText(element.attributes.title ?? element.attributes.alt));
        return SKIP;
      case "sup":
      case "sub":
        if (element.children.some(isElement)) return element;
        writer.appendSubOrSuperscript(getText(element), element.name);
        return SKIP;
      case "a":
        return this.visitLink(element);
      default:
        return element;
    }
  }

  private visitBlock(element: MarkupElement, style: BlockStyle | undefined): Visit {
    this.writer.openBlock(style);
    return { children: element.children, onExit: () => this.writer.closeBlock() };
  }

  private visitSection(section: MarkupElement): Visit {
    this.sectionTitles.push(findChild(section, "title") ?? findBoldTitle(section));
    this.writer.breakBlock();
    const onExit = (): void => {
      this.writer.breakBlock();
      this.sectionTitles.pop();
    };
    return { children: section.children, onExit };
  }

  private visitTitle(title: MarkupElement): Visit {
    if (title !== this.sectionTitles.at(-1)) return this.visitBlock(title, undefined);
    // The lines of a title, such as "Chapter 1" and its name, make one heading.
    const children = title.children.flatMap((line) =>
      isElement(line) ? [...line.children, " "] : line,
    );
    return this.visitBlock({ ...title, children }, this.getHeadingStyle());
  }

  private getHeadingStyle(): BlockStyle {
    const level = Math.max(1, this.sectionTitles.slice(1).filter(Boolean).length);
    return { kind: "heading", level };
  }

  private visitParagraph(paragraph: MarkupElement): Visit {
    if (paragraph === this.sectionTitles.at(-1)) {
      return this.visitBlock(paragraph, this.getHeadingStyle());
    }
    const isCode = paragraph.children.length === 1 && findChild(paragraph, "code") !== undefined;
    return this.visitBlock(paragraph, isCode ? { kind: "preformatted" } : undefined);
  }

  private visitLink(link: MarkupElement): Visit {
    const note = this.notesById.get(getAttribute(link, "href")?.slice(1) ?? "");
    if (note) this.addNote(note);
    const isNoteLink = note !== undefined || link.attributes.type === "note";
    const text = getText(link, MAX_NOTE_MARK_LENGTH);
    const isMark = text.length <= MAX_NOTE_MARK_LENGTH && !/\p{L}{2}/u.test(text);
    return isNoteLink && isMark ? SKIP : link;
  }

  private addNote(note: MarkupElement): void {
    if (this.writtenNotes.has(note)) return;
    this.writtenNotes.add(note);
    this.writer.addNote(getText(note));
  }
}

/** calibre writes no `title`, and starts each section with its heading as a bold paragraph. */
function findBoldTitle(section: MarkupElement): MarkupElement | undefined {
  const paragraph = section.children.find((node) => isElement(node) && node.name !== "empty-line");
  if (!isElement(paragraph) || paragraph.name !== "p") return undefined;
  const text = getText(paragraph, MAX_BOLD_TITLE_LENGTH).trim();
  const isAllBold = text === getText(findChild(paragraph, "strong") ?? "").trim();
  return isAllBold && text.length <= MAX_BOLD_TITLE_LENGTH ? paragraph : undefined;
}
