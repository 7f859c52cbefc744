import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from "expo/config-plugins";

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

/** The app shows no count on its icon, which ShortcutBadger (in expo-notifications) asks each launcher for. */
const BADGE_PERMISSIONS = Object.entries({
  android: ["READ_APP_BADGE"],
  "com.anddoes.launcher": ["UPDATE_COUNT"],
  "com.htc.launcher": ["READ_SETTINGS", "UPDATE_SHORTCUT"],
  "com.huawei.android.launcher": ["CHANGE_BADGE", "READ_SETTINGS", "WRITE_SETTINGS"],
  "com.majeur.launcher": ["UPDATE_BADGE"],
  "com.oppo.launcher": ["READ_SETTINGS", "WRITE_SETTINGS"],
  "com.sec.android.provider.badge": ["READ", "WRITE"],
  "com.sonyericsson.home": ["BROADCAST_BADGE"],
  "com.sonymobile.home": ["PROVIDER_INSERT_BADGE"],
  "me.everything.badger": ["BADGE_COUNT_READ", "BADGE_COUNT_WRITE"],
}).flatMap(([owner, names]) => names.map((name) => `${owner}.permission.${name}`));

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
  ...BADGE_PERMISSIONS,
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
export const withoutPush: ConfigPlugin = (config) => {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withAndroidManifest(withoutEntitlement, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return mod;
  });
};
