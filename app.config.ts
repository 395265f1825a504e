import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Stillpage",
  slug: "stillpage",
  scheme: "stillpage",
  version: "1.0.0",
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.stillpage", supportsTablet: true },
  android: {
    package: "app.stillpage",
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#08736D",
    },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 180,
        backgroundColor: "#FAF9F6",
        dark: { image: "./assets/images/splash-icon-dark.png", backgroundColor: "#16191A" },
      },
    ],
  ],
};

export default config;
