// Native builds use the root's config. This one is for the development server and the preview.
module.exports = {
  name: "Stillpage",
  slug: "stillpage",
  scheme: "stillpage",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/images/icon.png" },
};
