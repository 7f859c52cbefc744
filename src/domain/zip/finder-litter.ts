/** What macOS adds to a zip unasked. */
export const isFinderLitter = (path: string): boolean => /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/.test(path);
