import {
  findDescendants,
  getText,
  isElement,
  type MarkupElement,
  type MarkupNode,
} from "../markup/tree";

/** Returns an empty element for each id below `parent`, so that links to unread content resolve. */
export function listAnchors(parent: MarkupElement): MarkupElement[] {
  return parent.children.filter(isElement).flatMap((child) => {
    const { id } = child.attributes;
    const anchors = listAnchors(child);
    return id === undefined
      ? anchors
      : [{ name: "a", attributes: { id }, children: [] }, ...anchors];
  });
}

/** Keeps the ids inside a page marker, which links may point at, and a space that it has at an end. */
export function stripPageMarker(marker: MarkupElement): MarkupNode[] {
  const anchors = listAnchors(marker);
  return /^\s|\s$/.test(getText(marker)) ? [" ", ...anchors] : anchors;
}

/** A caption attaches to the image before it, but may stand first in its `figure`. */
export function moveCaptionLast(figure: MarkupElement): MarkupElement {
  if (findDescendants(figure, "img").length === 0) return figure;
  const captions = figure.children.filter((node) => isElement(node) && node.name === "figcaption");
  const content = figure.children.filter((node) => !captions.includes(node));
  return { ...figure, children: [...content, ...captions] };
}

/** Style sheets put a heading's number and title on separate lines, with no space in the markup. */
export function separateSpans(heading: MarkupElement): MarkupElement {
  const children = heading.children.flatMap((node, index) => {
    const previous = heading.children[index - 1];
    const isJoined =
      previous !== undefined &&
      (isElement(previous) || isElement(node)) &&
      /^[\p{Ll}\d.:]\p{Lu}/u.test(getText(previous).slice(-1) + getText(node, 1));
    return isJoined ? [" ", node] : [node];
  });
  return { ...heading, children };
}
