import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import ImagePicker, { type Image } from "react-native-image-crop-picker";
import { Refusal } from "../../src/domain/refusal";
import type { IncomingFile, Pickers } from "../../src/ports/pickers";
import { encodePath, fileSource, removeIfThere, takeOver } from "./disk";

const ORIGINAL_QUALITY = { mediaType: "photo", compressImageQuality: 1 } as const;
const MAX_PHOTOS = 50;
const ANDROID_10 = 29;

const NO_CAMERA = ["This device has no camera", "Choose a photo or a file instead."] as const;
const REFUSALS: Record<string, readonly [message: string, detail: string]> = {
  E_NO_CAMERA_PERMISSION: ["The app may not use the camera", "Allow it in the phone's settings."],
  E_NO_LIBRARY_PERMISSION: [
    "The app may not see your photos",
    "Allow it in the phone's settings, or share the photo to this app.",
  ],
  E_CAMERA_IS_NOT_AVAILABLE: NO_CAMERA,
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: NO_CAMERA,
  E_CANNOT_SAVE_IMAGE: ["Could not save file", "The phone's storage may be full."],
};

async function chosenPhotos(choice: Promise<Image | Image[]>): Promise<Image[]> {
  try {
    return [await choice].flat();
  } catch (error) {
    const { code = "" } = error as { code?: string };
    if (code === "E_PICKER_CANCELLED") return [];
    const refusal = REFUSALS[code];
    throw refusal ? new Refusal(...refusal, { cause: error }) : error;
  }
}

/** iOS gives a bare path, and Android puts "file://" before one without encoding it. */
const uriOf = (photo: Image): string => `file://${encodePath(photo.path.replace(/^file:\/\//, ""))}`;

/** Before Android 10 the picker gives the traveler's own file, which must stay where it is. */
const picksCopies = (): boolean => Platform.OS !== "android" || Platform.Version >= ANDROID_10;

function libraryPhoto(photo: Image, index: number): IncomingFile {
  // Android's name is only the time of the pick.
  const ownName = Platform.OS === "ios" && photo.filename;
  return {
    ...(picksCopies() ? takeOver(uriOf(photo)) : fileSource(new File(uriOf(photo)))),
    name: ownName || `Photo${index > 0 ? ` ${index + 1}` : ""}.${photo.mime.replace("image/", "")}`,
    mimeType: photo.mime,
  };
}

/** Converting a HEIC photo leaves a copy in Android's external cache, which the picker's clean() misses. */
function removeUnconverted(photo: Image): void {
  const externalFolder = /^(.*\/Android\/data\/[^/]+)\/files\//.exec(uriOf(photo))?.[1];
  if (externalFolder) removeIfThere(new Directory(externalFolder, "cache/temp"));
}

export const phonePickers: Pickers = {
  async pickFiles() {
    // No filter: iOS drops types that it does not know, and senders mislabel passes. The bytes decide later.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      ...fileSource(new File(uri)),
      name,
      mimeType: mimeType ?? undefined,
    }));
  },
  async pickPhotos({ several }) {
    // Always `multiple`, since iOS turns a single pick into a new JPEG.
    const photos = await chosenPhotos(
      ImagePicker.openPicker({ ...ORIGINAL_QUALITY, multiple: true, maxFiles: several ? MAX_PHOTOS : 1 }),
    );
    const files = photos.map(libraryPhoto);
    if (picksCopies()) photos.forEach(removeUnconverted);
    return files;
  },
  async takePhoto() {
    const photos = await chosenPhotos(ImagePicker.openCamera(ORIGINAL_QUALITY));
    return photos.map((photo) => ({ ...takeOver(uriOf(photo)), name: "Photo.jpg", mimeType: photo.mime }));
  },
};
