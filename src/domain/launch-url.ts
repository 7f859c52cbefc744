/** iOS opens the app with a file's address for "Open with". */
export const isOpenedFile = (url: string): boolean => url.startsWith("file:");

/** Whether the system opened the app to hand it something, by "Open with" or the share sheet. */
export const isHandOver = (url: string): boolean =>
  isOpenedFile(url) || /^(content:|[\w.+-]+:\/\/expo-sharing\b)/.test(url);
