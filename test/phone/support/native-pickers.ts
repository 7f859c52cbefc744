import { Platform } from "react-native";
import { CACHE, putFile } from "./native-disk";
import { phone } from "./phone";

export const EXTERNAL = "/storage/emulated/0";
const OWN_EXTERNAL = `${EXTERNAL}/Android/data/app.traveldocumentorganizer`;
const RECOMPRESSED = new Uint8Array([0xff, 0xd8, 0xff, 0]);
const DEFAULT_MAX_FILES = 5;

let copies = 0;

const refusal = (code) => Object.assign(new Error(code), { code });

function takeChosen() {
  if (phone.chosen.length === 0) throw refusal("E_PICKER_CANCELLED");
  return phone.chosen.splice(0);
}

function photoAt(path, bytes, mime, filename) {
  putFile(`file://${encodeURI(path)}`, bytes);
  return { path: Platform.OS === "ios" ? path : `file://${path}`, size: bytes.length, mime, filename };
}

function iosPhoto({ name, bytes, mimeType }, keepsBytes) {
  const path = `/mock/tmp/react-native-image-crop-picker/${++copies}.jpg`;
  return keepsBytes ? photoAt(path, bytes, mimeType, name) : photoAt(path, RECOMPRESSED, "image/jpeg", name);
}

const androidPicture = (bytes) =>
  photoAt(`${OWN_EXTERNAL}/files/Pictures/${++copies}.jpg`, bytes, "image/jpeg", "1.jpg");

function androidPhoto({ name, bytes, mimeType }, quality = 1) {
  const path = Platform.Version < 29 ? `${EXTERNAL}/DCIM/${name}` : `${OWN_EXTERNAL}/cache/temp/${++copies}`;
  const original = photoAt(path, bytes, mimeType, path.split("/").pop());
  return quality === 1 && /jpeg|png/.test(mimeType) ? original : androidPicture(RECOMPRESSED);
}

export const RNCImageCropPicker = {
  async openPicker({ multiple, maxFiles = DEFAULT_MAX_FILES, compressImageQuality }) {
    if (phone.denied.photos) throw refusal("E_NO_LIBRARY_PERMISSION");
    const photos = takeChosen()
      .slice(0, maxFiles)
      .map((file) =>
        Platform.OS === "ios" ? iosPhoto(file, multiple) : androidPhoto(file, compressImageQuality),
      );
    return multiple ? photos : photos[0];
  },
  async openCamera() {
    if (phone.denied.camera) throw refusal("E_NO_CAMERA_PERMISSION");
    const [{ bytes }] = takeChosen();
    return Platform.OS === "ios"
      ? iosPhoto({ name: null, bytes, mimeType: "image/jpeg" }, true)
      : androidPicture(bytes);
  },
};

export const ExpoDocumentPicker = {
  async getDocumentAsync({ multiple }) {
    const assets = phone.chosen.splice(0, multiple ? Number.POSITIVE_INFINITY : 1).map(({ name, bytes }) => ({
      name,
      uri: putFile(`${CACHE}DocumentPicker/${++copies}`, bytes),
      // An Android provider need tell neither.
      size: null,
      mimeType: null,
    }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

/** Android's date and time dialogs. */
export const dateTimeDialog = {
  open: (options) =>
    new Promise((resolve) => {
      phone.dialog = {
        ...options,
        choose: (timestamp) => resolve({ action: "dateSetAction", timestamp, utcOffset: 0 }),
        cancel: () => resolve({ action: "dismissedAction" }),
      };
    }),
};
