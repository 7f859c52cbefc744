import { expect, test } from "vitest";
import { pageText } from "./page-text";

const run = (text, x, y) => ({ text, x, y, width: text.length * 5, height: 10 });

test("cells keep their columns, though their baselines differ a little", () => {
  expect(pageText([run("14C", 70, 21), run("Gate", 0, 0), run("Seat", 70, 0), run("B7", 0, 20)])).toBe(
    "Gate                Seat\nB7                  14C",
  );
});

test("kerned letters make one word, and a word printed twice for bold counts once", () => {
  expect(pageText([run("Boar", 0, 0), run("ding", 20.4, 0), run("pass", 44, 0), run("pass", 44.3, 0)])).toBe(
    "Boarding pass",
  );
});

test("text far off the page does not make a long line", () => {
  expect(pageText([run("a", -500, 0), run("b", 1e9, 0)]).length).toBeLessThan(500);
});
