// The globals that React Native and Expo install at start-up, from the modules that they use.
// Their own set-up files cannot run here, because they need native modules.
require("react-native/Libraries/Core/setUpGlobals");
require("react-native/Libraries/Core/setUpNavigator");
const { installGlobal } = require("expo/src/winter/installGlobal");

const loadAbortController = () => require("abort-controller/dist/abort-controller");

installGlobal("AbortController", () => loadAbortController().AbortController);
installGlobal("AbortSignal", () => loadAbortController().AbortSignal);
installGlobal("DOMException", () => require("expo/src/winter/DOMException").DOMException);
installGlobal("Response", () => require("react-native/Libraries/Network/fetch").Response);
installGlobal("TextDecoder", () => require("expo/src/winter/TextDecoder").TextDecoder);
installGlobal("URL", () => require("expo/src/winter/url").URL);
installGlobal("URLSearchParams", () => require("expo/src/winter/url").URLSearchParams);
installGlobal("structuredClone", () => require("@ungap/structured-clone").default);

Symbol.asyncIterator ??= Symbol.for("Symbol.asyncIterator");

Object.assign(globalThis, {
  console: { debug: print, log: print, info: print, warn: print, error: print },
  performance: { now: Date.now },
  // As in React Native, this is a microtask and does not yield to the event loop.
  setImmediate: (callback, ...values) => queueMicrotask(() => callback(...values)),
});
