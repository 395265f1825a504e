import type { ExpoConfig } from "expo/config";

const BRAND_COLOR = "#08736D";

/** Formats for "Open with" that both systems know. */
const SYSTEM_TYPES = [
  { typeIdentifier: "com.adobe.pdf", mimeTypes: ["application/pdf"] },
  { typeIdentifier: "org.idpf.epub-container", mimeTypes: ["application/epub+zip"] },
  {
    typeIdentifier: "org.openxmlformats.wordprocessingml.document",
    mimeTypes: ["application/vnd.openxmlformats-officedocument.wordprocessingml.document"],
  },
  { typeIdentifier: "public.plain-text", mimeTypes: ["text/plain"] },
];

/** Formats for "Open with" that iOS knows only once an app declares them. */
const DECLARED_TYPES = [
  {
    typeIdentifier: "org.fictionbook.fb2",
    description: "FictionBook",
    extensions: ["fb2"],
    mimeTypes: ["application/x-fictionbook+xml", "application/x-fictionbook"],
  },
  {
    typeIdentifier: "com.mobipocket.ebook",
    description: "Mobipocket book",
    extensions: ["mobi", "azw", "azw3"],
    mimeTypes: ["application/x-mobipocket-ebook", "application/vnd.amazon.mobi8-ebook"],
  },
  {
    typeIdentifier: "net.daringfireball.markdown",
    description: "Markdown",
    extensions: ["md", "markdown"],
    mimeTypes: ["text/markdown"],
  },
];

const OPENABLE_TYPES = [...SYSTEM_TYPES, ...DECLARED_TYPES];

/** Requested by the project template or by libraries, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // Push messages and launcher badges, from the dependencies of expo-notifications.
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "Stillpage",
  slug: "stillpage",
  scheme: "stillpage",
  version: require("./package.json").version,
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: "app.stillpage",
    supportsTablet: true,
    infoPlist: {
      // iOS then hands over a copy, so the user's own file is never touched.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Study text",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: OPENABLE_TYPES.map(({ typeIdentifier }) => typeIdentifier),
        },
      ],
      UTImportedTypeDeclarations: DECLARED_TYPES.map((type) => ({
        UTTypeIdentifier: type.typeIdentifier,
        UTTypeDescription: type.description,
        UTTypeConformsTo: ["public.data", "public.content"],
        UTTypeTagSpecification: {
          "public.filename-extension": type.extensions,
          "public.mime-type": type.mimeTypes,
        },
      })),
    },
  },
  android: {
    package: "app.stillpage",
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: OPENABLE_TYPES.flatMap(({ mimeTypes }) =>
          mimeTypes.map((mimeType) => ({ scheme: "content", mimeType })),
        ),
      },
    ],
  },
  plugins: [
    "./plugins/withAsyncStorageSize",
    "./plugins/withoutPushEntitlement",
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
    [
      "react-native-audio-api",
      {
        iosBackgroundMode: false,
        // The library links the microphone API, so the App Store asks for a purpose string.
        iosMicrophonePermission: "Stillpage only plays sound. It never records.",
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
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
