import { findDescendant, getText, isElement, type MarkupElement } from "../markup/tree";
import type { ParseContext } from "../parseContext";
import { findDisplays, type Display } from "./findDisplays";
import { parseStyleSheet, type DisplayRule } from "./parseStyleSheet";

type StyleSheetReader = (path: string) => Promise<string[] | undefined>;

/** The style sheets of a book. Each is parsed once, however many chapters link to it. */
export class StyleSheets {
  private readonly readStyleSheet: StyleSheetReader;
  private readonly context: ParseContext;
  private readonly rulesByPath = new Map<string, DisplayRule[]>();

  constructor(readStyleSheet: StyleSheetReader, context: ParseContext) {
    this.readStyleSheet = readStyleSheet;
    this.context = context;
  }

  /** Applies the style sheets that the document at `root` embeds or links to. */
  async findDisplays(
    root: MarkupElement,
    resolvePath = (href: string): string => href,
  ): Promise<Map<MarkupElement, Display>> {
    const ruleLists: DisplayRule[][] = [];
    for (const element of findDescendant(root, "head")?.children.filter(isElement) ?? []) {
      const { rel, href, media = "all" } = element.attributes;
      if (!/all|screen/i.test(media)) continue;
      if (element.name === "style") {
        ruleLists.push(await parseStyleSheet(getText(element), this.context));
      } else if (href && rel?.toLowerCase() === "stylesheet") {
        ruleLists.push(await this.loadRules(resolvePath(href)));
      }
    }
    return findDisplays(root, ruleLists.flat(), this.context);
  }

  private async loadRules(path: string): Promise<DisplayRule[]> {
    const cachedRules = this.rulesByPath.get(path);
    if (cachedRules) return cachedRules;
    const slices = await this.readStyleSheet(path);
    const rules = await parseStyleSheet(slices?.join("") ?? "", this.context);
    this.rulesByPath.set(path, rules);
    return rules;
  }
}
