import { WORDS_PER_PAGE } from "./limits";
import type { Fragment } from "./splitBlock";

/** A short block still fills a line, so it counts as this many words. */
const MIN_FRAGMENT_WEIGHT = 6;
/** Characters that count as one word in text whose words are unusually long. */
const CHARACTERS_PER_WEIGHT = 10;
/** A run of headings that is this long is text in its own right, such as a table of contents. */
const MAX_LEAD_WEIGHT = WORDS_PER_PAGE / 3;

/** Groups fragments into pages of about `WORDS_PER_PAGE` words. Every page has at least one word. */
export class Paginator<Item extends Fragment> {
  private completedPages: Item[][] = [];
  private page: Item[] = [];
  private pageWeight = 0;
  /** Headings and figures that wait to be placed together with the text after them. */
  private lead: Item[] = [];
  private leadWeight = 0;
  private isBreakRequested = false;

  /** A top-level chapter starts a page; a sub-chapter does only when the page is half full. */
  startChapter(isTopLevel: boolean): void {
    if (!isTopLevel && this.pageWeight < WORDS_PER_PAGE / 2) return;
    // Figures that end the previous chapter stay with it.
    if (this.page.length > 0 && !this.isBreakRequested && !this.lead.some(hasWords)) {
      this.moveLeadToPage();
    }
    this.isBreakRequested = true;
  }

  addFragment(fragment: Item): void {
    this.lead.push(fragment);
    this.leadWeight += getWeight(fragment);
    if (!hasWords(fragment)) return;
    if (fragment.block.kind === "heading" && this.leadWeight < MAX_LEAD_WEIGHT) return;

    const isNearerWithoutLead = this.pageWeight + this.leadWeight / 2 > WORDS_PER_PAGE;
    if (this.isBreakRequested || isNearerWithoutLead) this.completePage();
    this.moveLeadToPage();
  }

  /** Completes the last page. */
  finish(): void {
    if (this.isBreakRequested && this.lead.some(hasWords)) this.completePage();
    this.moveLeadToPage();
    if (this.page.some(hasWords)) this.completePage();
  }

  /** Returns the pages completed since the previous call. */
  takePages(): Item[][] {
    return this.completedPages.splice(0);
  }

  private moveLeadToPage(): void {
    for (const fragment of this.lead) this.page.push(fragment);
    this.pageWeight += this.leadWeight;
    this.lead = [];
    this.leadWeight = 0;
  }

  private completePage(): void {
    if (this.page.length > 0) this.completedPages.push(this.page);
    this.page = [];
    this.pageWeight = 0;
    this.isBreakRequested = false;
  }
}

function hasWords(fragment: Fragment): boolean {
  return fragment.wordOffsets.length > 0;
}

function getWeight({ wordOffsets, endOffset }: Fragment): number {
  const characterCount = endOffset - (wordOffsets[0] ?? endOffset);
  return Math.max(MIN_FRAGMENT_WEIGHT, wordOffsets.length, characterCount / CHARACTERS_PER_WEIGHT);
}
