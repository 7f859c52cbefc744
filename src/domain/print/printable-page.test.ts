import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";
import { expect, it } from "vitest";
import { html } from "./html";
import { printablePage } from "./printable-page";

const markupLike = fc.string({
  unit: fc.constantFrom("<b>", "</title>", "&amp;", '"', "'", "<!--", "沖", " "),
});

it("keeps any text as text, in the title, an attribute and a nested list", () => {
  fc.assert(
    fc.property(markupLike, (text) => {
      const body = html`<ul>${[html`<li title="${text}">${text}</li>`]}</ul>`;
      const page = parseDocument(printablePage({ title: text, body }));
      const [title] = DomUtils.getElementsByTagName("title", page);
      const [item] = DomUtils.getElementsByTagName("li", page);
      expect([DomUtils.textContent(title), DomUtils.textContent(item), item.attribs.title]).toEqual([
        text,
        text,
        text,
      ]);
    }),
  );
});

it("prints nothing for a false or missing value, but prints zero", () => {
  expect(String(html`${false}${undefined}${0}`)).toBe("0");
});
