import { DomUtils } from "htmlparser2";
import type { JsonObject } from "../../domain/json";
import { type HtmlDocument, type HtmlElement, type HtmlNode, isElement } from "../html/parse-html";
import { parseLooseJson } from "../loose-json";

type MicrodataItem = Map<string, unknown[]>;

// What mailers wrap around a script's contents.
const SCRIPT_WRAPPING = /^\s*(\/\/\s*)?(<!--|<!\[CDATA\[)|(-->|\]\]>)\s*$/g;

const writtenValue = (element: HtmlElement): string | undefined => {
  const { content, datetime, href } = element.attribs;
  return content ?? datetime ?? (element.name === "link" ? href : undefined);
};

/** Everything that a page says in JSON-LD, and in microdata brought into the same shape. */
export function pageMarkup(page: HtmlDocument): unknown[] {
  const found: unknown[] = [];
  let propertyCount = 0;
  const visit = (nodes: HtmlNode[], owner: MicrodataItem | undefined) => {
    for (const element of nodes.filter(isElement)) {
      const { type, itemprop, itemscope, itemtype } = element.attribs;
      if (/ld\+json/i.test(type ?? "")) {
        found.push(parseLooseJson(DomUtils.textContent(element).replace(SCRIPT_WRAPPING, "")));
      }
      const own: MicrodataItem | undefined = (itemscope ?? itemtype) === undefined ? undefined : new Map();
      const countBefore = propertyCount;
      visit(element.children, own ?? owner);
      const item: JsonObject | undefined = own && { ...Object.fromEntries(own), "@type": itemtype };
      if (!itemprop || !owner) {
        if (item) found.push(item);
        continue;
      }
      // An unclosed element swallows the properties after it, and its text is then no value.
      const value =
        item ?? writtenValue(element) ?? (propertyCount > countBefore ? "" : DomUtils.textContent(element));
      propertyCount++;
      for (const name of itemprop.trim().split(/\s+/)) {
        if (!owner.has(name)) owner.set(name, []);
        owner.get(name)?.push(value);
      }
    }
  };
  visit(page.children, undefined);
  return found;
}
