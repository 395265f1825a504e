// Evaluated before pdf.js, which expects these browser globals and finds none of them on Hermes.
import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

// It records the built-ins before pdf.js replaces them.
import "./restoreBuiltins";

// Only rendering uses DOMMatrix, but pdf.js constructs one while it loads.
if (!("DOMMatrix" in globalThis)) Object.assign(globalThis, { DOMMatrix: Object });

// React Native's navigator has only `product`, and pdf.js calls string methods on these two.
if ("navigator" in globalThis && !("platform" in navigator)) {
  Object.assign(navigator, { platform: "", userAgent: "" });
}

// Expo's TextDecoder reads only UTF-8, and PDF titles and outlines are UTF-16.
try {
  new globalThis.TextDecoder("utf-16be");
} catch {
  Object.assign(globalThis, { TextDecoder });
}
