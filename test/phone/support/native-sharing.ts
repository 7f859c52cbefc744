import { Platform } from "react-native";
import { bytesAt, CACHE, putFile, removeFolder } from "./native-disk";
import { phone } from "./phone";

const SHARE_FOLDER = `${CACHE}expo-sharing`;

let copies = 0;

/** A file without bytes is one whose sender fails to deliver: the library names a copy that is not there. */
function copyOf(item) {
  if (item.copy) return item.copy;
  item.copy = `${SHARE_FOLDER}/${++copies}/${encodeURIComponent(item.name)}`;
  if (item.bytes) putFile(item.copy, item.bytes);
  return item.copy;
}

function payloadOf(item) {
  const { text, name, mimeType = "application/octet-stream" } = item;
  if (text)
    return { value: text, shareType: /^https?:\S+$/.test(text) ? "url" : "text", mimeType: "text/plain" };
  if (Platform.OS === "ios") return { value: copyOf(item), shareType: "file", mimeType };
  // Android goes by the MIME type, so it calls a calendar file text.
  const shareType = mimeType.startsWith("text/") ? "text" : "file";
  return { value: `content://sender/${encodeURIComponent(name)}`, shareType, mimeType };
}

export const ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    const name = decodeURIComponent(uri.split("/").pop());
    phone.sent.files.push({ name, mimeType, bytes: bytesAt(uri) });
  },
  getSharedPayloads: () => phone.shared.map(payloadOf),
  getResolvedSharedPayloadsAsync: async () =>
    phone.shared.map((item) => {
      const payload = payloadOf(item);
      if (payload.shareType === "url") phone.sent.requests.push(payload.value);
      // Java writes a file's address with one slash.
      return { ...payload, contentUri: item.text ? null : copyOf(item).replace("file:///", "file:/") };
    }),
  clearSharedPayloads() {
    phone.shared = [];
    removeFolder(SHARE_FOLDER);
  },
};

export const ExpoPrint = {
  async printToFileAsync(options) {
    phone.sent.pages.push(options);
    return { uri: putFile(`${CACHE}Print/${++copies}.pdf`, `%PDF-1.4 ${options.html}`), numberOfPages: 1 };
  },
};

export const ExpoClipboard = { setStringAsync: async (text) => phone.sent.copied.push(text) > 0 };

export const ExpoWebBrowser = {
  async openBrowserAsync(url) {
    phone.sent.links.push(url);
    return { type: Platform.OS === "ios" ? "cancel" : "opened" };
  },
};

export const ShareModule = {
  async share({ message }) {
    phone.sent.texts.push(message);
    return { action: "sharedAction" };
  },
};

export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
    phone.sent.texts.push(message);
    onSuccess(true, "com.apple.UIKit.activity.Message");
  },
};
