const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescript = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "bench/**"];

/** The other directories of `src/` that each directory may import; `app` may import all. */
const ALLOWED_IMPORTS = {
  domain: [],
  importers: ["domain"],
  services: ["domain"],
  stores: ["services", "domain"],
  theme: [],
  i18n: [],
  components: ["theme", "i18n"],
  features: ["components", "theme", "i18n", "stores", "services", "importers", "domain"],
};

const FEATURES = require("node:fs").readdirSync(`${__dirname}/src/features`);

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: [`./${feature}`, ...FEATURES.map((name) => `./${name}/index.ts`)],
  message: "Import another feature through its index.ts.",
}));

module.exports = defineConfig([
  { ignores: ["dist", "ios", "android", "screenshots", "test-results", "**/.expo"] },
  expoConfig,
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.strict] },
  {
    // tsc checks these, and the rules would parse every dependency again.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      globals: {
        __dirname: "readonly",
        jest: "readonly",
        beforeEach: "readonly",
        afterEach: "readonly",
      },
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ["./src", "./index.ts"], from: "./dev" },
          ],
        },
      ],
      "no-restricted-globals": ["error", "__DEV__", "window", "document", "Buffer", "DOMParser"],
      "no-restricted-properties": [
        "error",
        ...["Segmenter", "RelativeTimeFormat", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
      ],
    },
  },
  {
    files: ["src/{domain,importers}/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^@?(react|expo)", message: "This directory is platform-independent." },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
]);
