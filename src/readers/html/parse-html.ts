import { DomHandler, Parser } from "htmlparser2";
import { decodeText } from "../../domain/decode-text";
import { Refusal } from "../../domain/refusal";
import { LIMITS, tooLarge } from "../limits";

export type HtmlDocument = DomHandler["root"];
export type HtmlNode = HtmlDocument["children"][number];
export type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

const CHARSET_SEARCH_BYTES = 4096;

// The parser slows with the square of the depth, and the walks over its tree recurse.
class DepthLimitedHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > LIMITS.htmlDepth) {
      throw new Refusal(`This page nests its elements more than ${LIMITS.htmlDepth} deep`);
    }
    super.onopentag(name, attributes);
  }
}

export const isElement = (node: HtmlNode): node is HtmlElement => "attribs" in node;

/** Builds a tree and nothing more: no script runs, and nothing is fetched. */
export function parseHtml(html: string): HtmlDocument {
  if (html.length > LIMITS.markupBytes) throw tooLarge("This page", LIMITS.markupBytes);
  const handler = new DepthLimitedHandler();
  new Parser(handler).end(html);
  return handler.root;
}

/** A saved page, in the charset that it declares. */
export function parseHtmlFile(bytes: Uint8Array): HtmlDocument {
  const head = decodeText(bytes.subarray(0, CHARSET_SEARCH_BYTES));
  return parseHtml(decodeText(bytes, /<meta[^<>]+charset=["']?([\w-]+)/i.exec(head)?.[1]));
}
