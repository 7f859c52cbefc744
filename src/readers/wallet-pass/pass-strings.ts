import { maxBy } from "es-toolkit/array/maxBy";

// A comment, a quoted string, a bare word, or the sign between a key and its value.
const TOKEN = /\/\*[\s\S]*?(?:\*\/|$)|\/\/.*|"((?:[^"\\]|\\[\s\S])*)"?|([\w.-]+)|(=)/g;
const ESCAPES: Record<string, string> = { n: "\n", r: "\r", t: "\t" };

const unescaped = (text: string) =>
  text.replace(/\\(?:u([\da-f]{4})|([\s\S]))/gi, (_, hex: string | undefined, letter: string) =>
    hex ? String.fromCharCode(Number.parseInt(hex, 16)) : (ESCAPES[letter] ?? letter),
  );

/** Reads the `"key" = "value";` lines of a pass.strings file. */
export function parsePassStrings(text: string): Map<string, string> {
  const strings = new Map<string, string>();
  let key = "";
  let isValue = false;
  for (const [, quoted, bare, equals] of text.matchAll(TOKEN)) {
    const word = quoted ?? bare;
    if (equals) isValue = true;
    if (word === undefined) continue;
    if (isValue) strings.set(key, unescaped(word));
    else key = unescaped(word);
    isValue = false;
  }
  return strings;
}

/** Of folders such as `pt-BR.lproj/`, the nearest to the locale, or else English, or else the first. */
export function chooseLanguageFolder(folders: string[], locale: string): string | undefined {
  const tagsOf = (name: string) => name.toLowerCase().replace(".lproj/", "").split(/[-_]/);
  const [language, ...variants] = tagsOf(locale);
  const nearness = (folder: string) => {
    const [itsLanguage, ...itsVariants] = tagsOf(folder);
    if (itsLanguage !== language) return itsLanguage === "en" ? 1 : 0;
    if (itsVariants.length === 0) return 3;
    return itsVariants.some((variant) => variants.includes(variant)) ? 4 : 2;
  };
  return maxBy(folders, nearness);
}
