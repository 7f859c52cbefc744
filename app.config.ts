// Lets this file import TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { APPLE_TYPES, MIME_TYPES } from "./phone/config/document-types";
import { withIncomingIntents } from "./phone/config/incoming-intents";
import { withoutDeviceTransfer } from "./phone/config/no-android-backup";
import {
  BLOCKED_PERMISSIONS,
  PERMISSIONS,
  withNarrowPermissions,
  withoutPush,
} from "./phone/config/permissions";

const APP_ID = process.env.APP_ID ?? "app.traveldocumentorganizer";
const ACCENT = "#BE123C";
const GROUND = { light: "#F2F3F5", dark: "#0D0E11" };
const MAX_SHARED_FILES = 50;

const adaptiveIcon = { foregroundImage: "./assets/adaptive-foreground.png", backgroundColor: ACCENT };

const config: ExpoConfig = {
  // What fits under an icon.
  name: "Trips",
  slug: "travel-document-organizer",
  scheme: "traveldocs",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: ACCENT,
  extra: { router: { sitemap: false }, eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      NSCameraUsageDescription: "Photograph a ticket, receipt or passport to keep it on this phone.",
      NSPhotoLibraryUsageDescription: "Choose photos of tickets and documents to keep with your trips.",
      // Without it, "Save Image" in the share sheet ends the app.
      NSPhotoLibraryAddUsageDescription: "Save a picture of a ticket or document to your photos.",
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Travel document",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: APPLE_TYPES,
        },
      ],
      // "Open with" then hands over a copy, which the inbox may move.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { ...adaptiveIcon, monochromeImage: "./assets/adaptive-monochrome.png" },
    permissions: PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: [{ scheme: "content" }, ...MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
  },
  plugins: [
    "expo-router",
    ["expo-local-authentication", { faceIDPermission: "Unlock your passports and other documents." }],
    ["expo-notifications", { icon: "./assets/notification.png", color: ACCENT }],
    ["expo-quick-actions", { androidIcons: { next_ticket: adaptiveIcon } }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsText: true,
            supportsFileWithMaxCount: MAX_SHARED_FILES,
            supportsImageWithMaxCount: MAX_SHARED_FILES,
          },
        },
        android: { enabled: true, singleShareMimeTypes: MIME_TYPES, multipleShareMimeTypes: MIME_TYPES },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 128,
        backgroundColor: GROUND.light,
        dark: { image: "./assets/splash.png", backgroundColor: GROUND.dark },
      },
    ],
  ],
};

// Applied before the listed plugins, so their changes to the native files come last.
export default [withNarrowPermissions, withoutPush, withoutDeviceTransfer, withIncomingIntents].reduce(
  (changed, plugin) => plugin(changed),
  config,
);
