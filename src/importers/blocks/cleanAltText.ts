const MAX_ALT_TEXT_LENGTH = 600;
const GENERATED_NOTICE =
  /\s*(Description automatically generated|AI-generated content may be incorrect)[^]*$/;
const JUNK_ALT_TEXT =
  /^(image|img|picture|photo|figure|graphic|illustration|icon|logo|cover|alt|none)s?[ _-]?\d*$|^\(missing alt\)$|\.(jpe?g|png|gif|svg|bmp|tiff?|[ew]mf|webp)$|^\S*[_/\\]\S*$/i;

/** Returns `altText`, or "" when it is a file name or a default that describes nothing. */
export function cleanAltText(altText: string | undefined): string {
  const text = (altText ?? "").slice(0, MAX_ALT_TEXT_LENGTH).replace(GENERATED_NOTICE, "").trim();
  return JUNK_ALT_TEXT.test(text) ? "" : text;
}
