export const ORIGINALS_FOLDER = "files";
export const DERIVED_FOLDER = "derived";

/** The folder for what is derived from an original, or from every original below a folder. */
export const derivedFolderOf = (localPath: string): string =>
  `${DERIVED_FOLDER}${localPath.slice(ORIGINALS_FOLDER.length)}`;
