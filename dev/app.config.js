// Native builds use the root's config. This one only identifies the app to the development server.
module.exports = {
  name: "Stillpage",
  slug: "stillpage",
  scheme: "stillpage",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/images/icon.png" },
};
