export const MANIFEST_NAME = "manifest.json";
export const FILES_FOLDER = "files/";

/** Undoes what zipping again does to a name: Windows' backslashes, macOS's split accents, a leading "./". */
export const plainEntryName = (name: string): string =>
  name
    .replace(/\\/g, "/")
    .replace(/^(\.?\/)+/, "")
    .normalize("NFC");

const depthOf = (folder: string) => folder.split("/").length;

/** The outermost folders that hold a manifest, each with its final slash. The zip's own top is "". */
export function manifestFolders(names: string[]): string[] {
  const folders = names
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_NAME}`))
    .map((name) => name.slice(0, -MANIFEST_NAME.length));
  const outermost = folders.reduce((least, folder) => Math.min(least, depthOf(folder)), Infinity);
  return folders.filter((folder) => depthOf(folder) === outermost);
}
