import fc from "fast-check";
import { expect, test } from "vitest";
import { textBlocks } from "./text-blocks";

test("a long text is cut between its lines", () => {
  const text = Array.from({ length: 5000 }, (_, line) => `Line number ${line}`).join("\n");
  expect(textBlocks(text).length).toBeGreaterThan(10);
  expect(textBlocks(text).join("\n")).toBe(text);
});

test("blocks stay short, and no character is lost or cut in two", () => {
  const run = fc
    .tuple(fc.constantFrom("a", " ", "\r\n", "沖", "𠮷"), fc.nat(3000))
    .map(([letter, count]) => letter.repeat(count));
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const blocks = textBlocks(runs.join(""));
      expect(blocks.join("").replace(/\s/g, "")).toBe(runs.join("").replace(/\s/g, ""));
      expect(blocks.every((block) => block.length <= 2000 && block.isWellFormed())).toBe(true);
    }),
  );
});
