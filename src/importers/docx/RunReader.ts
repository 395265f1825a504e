import type { BlockWriter } from "../blocks/BlockWriter";
import { cleanAltText } from "../blocks/cleanAltText";
import {
  findChild,
  findChildren,
  findDescendant,
  findDescendants,
  getAttribute,
  getText,
  isElement,
  type MarkupElement,
} from "../markup/tree";
import { decodeSymbolCode, decodeSymbols } from "./decodeSymbols";
import { getValue, isOn } from "./properties";

const PAGE_NUMBER = /^\s*(\d+|[ivxl]+)\s*$/;
/** Requirement of a choice that holds an emoji as a code, where the fallback has it as text. */
const SYMBOL_EXTENSION = "w16se";

/** Writes the runs of a paragraph: its text, breaks, symbols, pictures and note references. */
export class RunReader {
  /** Whether all text of the current paragraph is bold. */
  isAllBold = true;

  private readonly writer: BlockWriter;
  private readonly diagrams: ReadonlyMap<string, MarkupElement>;
  private readonly onNoteReference: (key: string) => void;
  private readonly textBoxes: MarkupElement[] = [];
  /** For each open field, whether its instruction has ended and its visible result begun. */
  private openFields: boolean[] = [];
  private isContentsEntry = false;
  private isAfterTab = false;

  constructor(
    writer: BlockWriter,
    diagrams: ReadonlyMap<string, MarkupElement>,
    onNoteReference: (key: string) => void,
  ) {
    this.writer = writer;
    this.diagrams = diagrams;
    this.onNoteReference = onNoteReference;
  }

  /** An entry of a table of contents loses its page number, which means nothing in the app. */
  startParagraph(isContentsEntry: boolean): void {
    this.isContentsEntry = isContentsEntry;
    this.isAllBold = true;
    this.isAfterTab = false;
    // A field whose end was deleted must not hide the rest of the document.
    this.openFields = [];
  }

  /** Returns the text boxes met since the last call, which are read after their paragraph. */
  takeTextBoxes(): MarkupElement[] {
    return this.textBoxes.splice(0);
  }

  readRun(run: MarkupElement): void {
    const properties = findChild(run, "rPr");
    const isHidden = isOn(properties, "vanish");
    for (const child of run.children) {
      if (!isElement(child)) continue;
      if (child.name === "fldChar") this.readFieldMark(child);
      else if (!isHidden && !this.openFields.includes(false))
        this.readRunContent(child, properties);
    }
  }

  private readFieldMark(mark: MarkupElement): void {
    const type = getAttribute(mark, "fldCharType");
    if (type !== "begin") this.openFields.pop();
    if (type !== "end") this.openFields.push(type === "separate");
  }

  private readRunContent(content: MarkupElement, properties: MarkupElement | undefined): void {
    const { writer } = this;
    switch (content.name) {
      case "t":
        return this.readText(decodeSymbols(getFontName(properties), getText(content)), properties);
      case "tab":
      case "ptab":
        this.isAfterTab = true;
        return writer.appendText("\t");
      case "br":
      case "cr":
        return /^(page|column)$/.test(getAttribute(content, "type") ?? "")
          ? writer.appendText(" ")
          : writer.breakLine();
      case "noBreakHyphen":
        return writer.appendText("-");
      case "sym":
        return writer.appendText(
          decodeSymbolCode(getAttribute(content, "font"), getAttribute(content, "char")),
        );
      case "footnoteReference":
      case "endnoteReference":
        return this.onNoteReference(`${content.name}:${getAttribute(content, "id")}`);
      case "drawing":
      case "pict":
      case "object":
        return this.readGraphic(content);
      case "AlternateContent":
        for (const child of chooseAlternative(content)?.children.filter(isElement) ?? []) {
          this.readRunContent(child, properties);
        }
        return undefined;
      case "ruby":
        return findChildren(findChild(content, "rubyBase"), "r").forEach((run) =>
          this.readRun(run),
        );
      default:
        return undefined;
    }
  }

  private readText(text: string, properties: MarkupElement | undefined): void {
    if (this.isContentsEntry && this.isAfterTab && PAGE_NUMBER.test(text)) return;
    this.isAfterTab = false;
    this.isAllBold &&= isOn(properties, "b") || text.trim() === "";
    const alignment = getValue(properties, "vertAlign");
    if (alignment === "superscript") this.writer.appendSubOrSuperscript(text, "sup");
    else if (alignment === "subscript") this.writer.appendSubOrSuperscript(text, "sub");
    else this.writer.appendText(text);
  }

  private readGraphic(graphic: MarkupElement): void {
    this.textBoxes.push(...findDescendants(graphic, "txbxContent"));
    // The paragraphs and runs of SmartArt have the same local names as those of a text box.
    const diagram = this.diagrams.get(getAttribute(findDescendant(graphic, "relIds"), "dm") ?? "");
    if (diagram) this.textBoxes.push(diagram);
    const isPicture = ["blip", "imagedata", "chart", "relIds"].some((name) =>
      findDescendant(graphic, name),
    );
    if (!isPicture || findDescendant(graphic, "txbxContent")) return;
    const { descr, title, alt } =
      (findDescendant(graphic, "docPr") ?? findDescendant(graphic, "shape"))?.attributes ?? {};
    this.writer.addFigure(cleanAltText(descr || title || alt));
  }
}

function getFontName(properties: MarkupElement | undefined): string | undefined {
  return getAttribute(findChild(properties, "rFonts"), "ascii");
}

/** Text boxes and shapes are stored twice, for new and for old versions of Word. */
export function chooseAlternative(alternateContent: MarkupElement): MarkupElement | undefined {
  const choice = findChild(alternateContent, "Choice");
  const isReadable = choice !== undefined && choice.attributes.Requires !== SYMBOL_EXTENSION;
  return isReadable ? choice : findChild(alternateContent, "Fallback");
}
