import { Parser } from "htmlparser2";

const ENTITY = /&#?[a-z\d]{1,31};/gi;

/** Decodes HTML's character references, such as "&eacute;", and leaves all other text as it is. */
export function decodeEntities(text: string): string {
  if (!text.includes("&")) return text;
  return text.replace(ENTITY, (entity) => {
    let decodedText = "";
    new Parser({ ontext: (part) => (decodedText += part) }).end(entity);
    return decodedText;
  });
}
