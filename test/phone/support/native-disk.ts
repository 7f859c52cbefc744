import { Platform } from "react-native";
import * as native from "../../../node_modules/expo-file-system/mocks/FileSystem";
import { phone } from "./phone";

export const CACHE = native.cacheDirectory;
export const resetDisk = native.__resetMockFileSystem;

export function putFile(uri, bytes) {
  const file = new native.FileSystemFile(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return uri;
}

export const bytesAt = (uri) => new native.FileSystemFile(uri).bytesSync();

export function removeFolder(uri) {
  const folder = new native.FileSystemDirectory(uri);
  if (folder.exists) folder.delete();
}

export function filesBelow(uri) {
  const folder = new native.FileSystemDirectory(uri);
  if (!folder.exists) return [];
  return folder.listAsRecords().flatMap((entry) => (entry.isDirectory ? filesBelow(entry.uri) : entry.uri));
}

/** Adds to the library's own mock the two ways in which its native side refuses. */
export function makeDiskStrict() {
  const { writeBytes } = native.FileSystemFileHandle.prototype;
  native.FileSystemFileHandle.prototype.writeBytes = function (bytes) {
    writeBytes.call(this, phone.diskIsFull ? bytes.subarray(0, 1) : bytes);
    if (phone.diskIsFull) throw new Error("No space left on device");
  };
  native.FileSystemFile.prototype.validatePath = function () {
    // java.net.URI's rule.
    if (Platform.OS === "android" && /[[\]|^\s]/.test(this.uri)) throw new Error("Illegal character in path");
  };
}
