import { type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from "expo/config-plugins";

const android = (name: string) => `android.permission.${name}`;

/** docs/phone.md says what each is for. */
export const PERMISSIONS = [
  "INTERNET",
  "ACCESS_NETWORK_STATE",
  "POST_NOTIFICATIONS",
  "VIBRATE",
  "RECEIVE_BOOT_COMPLETED",
  "USE_EXACT_ALARM",
  "SCHEDULE_EXACT_ALARM",
  "CAMERA",
  "WRITE_EXTERNAL_STORAGE",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "DETECT_SCREEN_CAPTURE",
].map(android);

/** What the template and our libraries would add unasked. */
export const BLOCKED_PERMISSIONS = [
  ...[
    "SYSTEM_ALERT_WINDOW",
    "WRITE_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "ACCESS_WIFI_STATE",
  ].map(android),
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const LAST_API_LEVEL = {
  // From Android 13, USE_EXACT_ALARM takes over.
  [android("SCHEDULE_EXACT_ALARM")]: "32",
  // Through Android 10, the photo picker opens neither library nor camera without it.
  [android("WRITE_EXTERNAL_STORAGE")]: "29",
};

export const withNarrowPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      const level = LAST_API_LEVEL[attributes["android:name"]];
      if (level) {
        Object.assign(attributes, {
          "android:maxSdkVersion": level,
          "tools:replace": "android:maxSdkVersion",
        });
      }
    }
    // The camera permission alone would keep the app from devices that have none.
    manifest["uses-feature"] = ["camera", "camera.autofocus"].map((feature) => ({
      $: { "android:name": `android.hardware.${feature}`, "android:required": "false" },
    }));
    return mod;
  });

/** Alerts are local, but expo-notifications asks for push all the same. */
export const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
