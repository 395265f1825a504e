import { normalizeText } from "./normalizeText";

it.each([
  ["collapses whitespace", " sand\u00a0 \n\tclay ", "sand clay"],
  ["composes accents", "cafe\u0301", "café"],
  ["expands ligatures", "\ufb01ne \ufb02ow", "fine flow"],
  ["removes invisible characters", "\ufeffsedi\u00adment\u200b\0", "sediment"],
  ["removes terminal colour codes", "\x1b[32msand\x1b[0m", "sand"],
  ["keeps the joiners of emoji and Persian", "👩\u200d🔬 می\u200cرود", "👩\u200d🔬 می\u200cرود"],
  ["keeps compatibility characters", "x² ½ ℃", "x² ½ ℃"],
])("%s", (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
