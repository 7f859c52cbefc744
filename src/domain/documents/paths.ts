export const ORIGINALS_FOLDER = "files";
export const DERIVED_FOLDER = "derived";

/** The folder for what is derived from an original, or from every original below a folder. */
export const derivedFolderOf = (localPath: string): string =>
  `${DERIVED_FOLDER}${localPath.slice(ORIGINALS_FOLDER.length)}`;

export const preparedPath = (localPath: string): string => `${derivedFolderOf(localPath)}/prepared.json`;
export const textPath = (localPath: string): string => `${derivedFolderOf(localPath)}/text.txt`;
export const thumbnailPath = (localPath: string): string => `${derivedFolderOf(localPath)}/thumbnail.jpg`;
export const pagePath = (localPath: string, page: number): string =>
  `${derivedFolderOf(localPath)}/page-${page}.jpg`;
