import "tsx/cjs";
import { APP_SCHEME } from "@companion/core/contracts/accounts";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from "expo/config-plugins";
import { palettes } from "./src/theme/palettes";

const isDevelopmentBuild = process.env.APP_VARIANT === "development";
const appId = process.env.APP_ID ?? "com.example.learningcompanion";
const calendarUse = "Add the sessions you enroll in to your calendar.";

/** Android draws the caret and selected text in its theme's accent, which would be teal. */
const withPrimaryAccent: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => ({
    ...styles,
    modResults: AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    }),
  }));

const app: ExpoConfig = {
  name: "Learning Companion",
  slug: "learning-companion",
  version: "0.1.0",
  scheme: APP_SCHEME,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  primaryColor: palettes.light["primary-fill"],
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
  web: { output: "single", lang: "en", favicon: "./assets/favicon.png" },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: isDevelopmentBuild,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: appId,
    // A restored copy would share this installation's id and replay its Outbox.
    allowBackup: false,
    // Asked for by the template or by libraries, and never used: sessions go to the calendar through its own form.
    blockedPermissions: [
      "READ_CALENDAR",
      "WRITE_CALENDAR",
      "VIBRATE",
      "ACCESS_WIFI_STATE",
      "DOWNLOAD_WITHOUT_NOTIFICATION",
      ...(isDevelopmentBuild ? [] : ["SYSTEM_ALERT_WINDOW"]),
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: palettes.light["primary-fill"] },
  },
  plugins: [
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    [
      "expo-build-properties",
      {
        android: { usesCleartextTraffic: isDevelopmentBuild, packagingOptions: { pickFirst: ["**/libc++_shared.so"] } },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos to attach to an assignment or to show on your profile.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: calendarUse,
        writeOnlyCalendarPermission: calendarUse,
        writeOnlyAccess: true,
        remindersPermission: false,
      },
    ],
  ],
};

export default withPrimaryAccent(app);
