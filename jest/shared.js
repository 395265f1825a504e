/** Packages that are published as ES modules only, which Jest has to compile. */
const ES_MODULE_PACKAGES = [
  "@exodus/bytes",
  "htmlparser2",
  "entities",
  "dom(elementtype|handler|utils|-serializer)",
  "nanoid",
  "pdfjs-dist",
  "franc-min",
  "trigram-utils",
  "n-gram",
  "collapse-white-space",
];

const PATH_ALIASES = { "^@/(.*)$": "<rootDir>/src/$1", "^@assets/(.*)$": "<rootDir>/assets/$1" };

module.exports = { ES_MODULE_PACKAGES, PATH_ALIASES };
