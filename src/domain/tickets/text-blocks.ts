const LONGEST_BLOCK = 2000;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** Cuts a text into blocks for a list, at a line's end where there is one, else between words. */
export function textBlocks(text: string): string[] {
  const blocks: string[] = [];
  let start = 0;
  while (text.length - start > LONGEST_BLOCK) {
    const splitsCharacter = LOW_SURROGATE.test(text.charAt(start + LONGEST_BLOCK));
    const longest = text.slice(start, start + LONGEST_BLOCK - Number(splitsCharacter));
    const gap = [longest.lastIndexOf("\n"), longest.lastIndexOf(" ")].find((at) => at > 0);
    blocks.push(longest.slice(0, gap).replace(/\r$/, ""));
    start += gap === undefined ? longest.length : gap + 1;
  }
  return [...blocks, text.slice(start)];
}
