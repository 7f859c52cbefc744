import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { promisify } from "node:util";
import { describe, expect, it } from "vitest";
import { DOCUMENT_TYPES } from "../../phone/config/document-types";
import { ALLOWED_TYPES } from "../../src/domain/documents/allowed-types";

async function askExpo(tool, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`node_modules/expo/bin/${tool}`, ...args, "--json"],
    { env },
  );
  return JSON.parse(stdout);
}

const nameOf = (element) => element.$["android:name"];

/** Gradle merges these into the app's manifest, where introspection does not see them. */
const libraryPermissions = () =>
  readdirSync("node_modules")
    .flatMap((name) =>
      name.startsWith("@") ? readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`) : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);

const { modResults } = (await askExpo("cli", "config", "--type", "introspect"))._internal;
const { ios } = modResults;
const android = modResults.android.manifest.manifest;

describe("Android", () => {
  it("asks only for the permissions in docs/phone.md", () => {
    const declared = android["uses-permission"];
    const removed = declared.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
    const merged = new Set(
      [...declared.map(nameOf), ...libraryPermissions()].filter((name) => !removed.includes(name)),
    );
    expect([...merged].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "USE_BIOMETRIC",
      "USE_EXACT_ALARM",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
    expect(
      declared.find((permission) => nameOf(permission).endsWith("WRITE_EXTERNAL_STORAGE")).$,
    ).toMatchObject({
      "android:maxSdkVersion": "29",
    });
  });

  it("is left out of cloud backup and device transfer", () => {
    expect(android.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  it.each(["VIEW", "SEND", "SEND_MULTIPLE"])("takes every allowed type by %s", (action) => {
    const [activity] = android.application[0].activity;
    const mimeTypes = activity["intent-filter"]
      .filter((filter) => nameOf(filter.action[0]) === `android.intent.action.${action}`)
      .flatMap(({ data }) => data.map(({ $ }) => $["android:mimeType"]));
    expect(mimeTypes).toEqual(
      expect.arrayContaining(Object.values(DOCUMENT_TYPES).map(([mimeType]) => mimeType)),
    );
  });
});

describe("iOS", () => {
  it("explains only the permissions in docs/phone.md, and does nothing in the background", () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      // expo-dev-client adds this one, and a build step that takes it out of releases.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it("may interrupt a Focus and receive shares, and has no push or iCloud", () => {
    expect(Object.keys(ios.entitlements).sort()).toEqual([
      "com.apple.developer.usernotifications.time-sensitive",
      "com.apple.security.application-groups",
    ]);
  });

  it("is handed copies of files, and keeps its own out of the Files app", () => {
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  it("links the code that keeps Documents out of iCloud backups", async () => {
    const { modules } = await askExpo("autolinking", "resolve", "--platform", "apple");
    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain("NoICloudBackupSubscriber");
  });
});

it("declares every type that the app allows", () => {
  expect(Object.keys(DOCUMENT_TYPES)).toEqual(ALLOWED_TYPES.split(", ").filter((type) => type !== "jpeg"));
});
