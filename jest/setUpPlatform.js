require("react-native-reanimated").setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest lays nothing out, and FlashList renders rows only into a measured viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React Native's mocks of these components lack the method that Page and Line measure words with.
const { ScrollView, Text, View } = require("react-native");

for (const component of [ScrollView, Text, View]) {
  component.prototype.getBoundingClientRect = () => ({
    x: 0,
    y: 0,
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    width: 0,
    height: 0,
  });
}

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// @exodus/bytes takes Node's Buffer, which no phone has, as proof of a full TextDecoder.
// `npm run test:hermes` covers decoding with Expo's UTF-8-only one.
Object.defineProperty(globalThis, "TextDecoder", { value: require("node:util").TextDecoder });
