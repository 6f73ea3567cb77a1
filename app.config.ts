// Lets the config import TypeScript plugins.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BUNDLE_IDENTIFIER = "fr.casquette.app";

const config: ExpoConfig = {
  name: "Casquette",
  slug: "casquette",
  description: "Examen Taxi, VTC et VMDTR",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: "fr",
      CFBundleLocalizations: ["fr"],
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#2559E8",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { lang: "fr" },
  plugins: [
    "@react-native-community/datetimepicker",
    "@react-native-vector-icons/ionicons",
    "expo-asset",
    "expo-font",
    "expo-status-bar",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: "#F6F7FB",
        dark: { backgroundColor: "#11162A" },
      },
    ],
    "./plugins/with-android-storage.ts",
    "./plugins/with-offline-release.ts",
  ],
};

export default config;
