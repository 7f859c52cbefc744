import { fromBase64 } from "@exodus/bytes/base64.js";
import { DomUtils } from "htmlparser2";
import { decodeText } from "../domain/decode-text";
import { type Finding, isFlagged } from "../domain/intake/finding";
import { lazy } from "../domain/lazy";
import type { IsoDate } from "../domain/time/dates";
import { tryParse } from "../domain/try-parse";
import { codeFindings } from "./describe-code";
import { openEmail } from "./email/open-email";
import { htmlText } from "./html/html-text";
import { type HtmlDocument, parseHtmlFile } from "./html/parse-html";
import type { Layer, NamedFile, Reader } from "./layer";
import { LIMITS, tooLarge } from "./limits";
import { parseLooseJson } from "./loose-json";
import { markupFindings } from "./markup/markup-findings";
import { pageMarkup } from "./markup/page-markup";
import { readText } from "./text/read-text";
import { timesIn } from "./text/short-text";

const MARKED_UP_FRAGMENT = /<script[^<>]*ld\+json|\sitemscope[\s=>]/i;
const CODE_LINE = /^(M\d|i[01]CV|e[A-Z]{3}).{45,}/gm;

/** Pictures that are written into the page itself, as a ticket's code often is. */
const embeddedPictures = (page: HtmlDocument): NamedFile[] =>
  DomUtils.getElementsByTagName("img", page).flatMap(({ attribs }) => {
    const [, extension, base64 = ""] =
      /^data:image\/(png|jpeg|webp);base64,([\s\S]+)/.exec(attribs.src ?? "") ?? [];
    const bytes = extension && tryParse(() => fromBase64(base64.replace(/\s/g, "")));
    return bytes ? { name: `Picture.${extension}`, bytes } : [];
  });

const markupLayer = (page: HtmlDocument, text: string, today: IsoDate): Layer => ({
  stated: markupFindings(pageMarkup(page), { today, printedTimes: lazy(() => timesIn(text)) }),
  children: embeddedPictures(page),
});

export const readHtml: Reader = async (bytes, context) => {
  const page = parseHtmlFile(bytes);
  const text = htmlText(page);
  return { ...markupLayer(page, text, context.today), printed: await readText(text, context), text };
};

/** Text may also be pasted markup, or the contents of a code as a scanner app gives them. */
export const readPlainText: Reader = async (bytes, context) => {
  if (bytes.length > LIMITS.markupBytes) throw tooLarge("This text", LIMITS.markupBytes);
  const text = decodeText(bytes);

  if (MARKED_UP_FRAGMENT.test(text)) return readHtml(bytes, context);
  if (text.includes('"@type"')) {
    const json = text.slice(text.search(/[[{]/), Math.max(text.lastIndexOf("]"), text.lastIndexOf("}")) + 1);
    return { stated: markupFindings(parseLooseJson(json), context), text };
  }
  const stated: Finding[] = [];
  const prose = text.replace(CODE_LINE, (line) => {
    const legs = codeFindings(
      Uint8Array.from(line, (letter) => letter.charCodeAt(0)),
      context.today,
    );
    stated.push(...legs);
    return legs.length > 0 ? "" : line;
  });
  return { stated, printed: await readText(prose, context), text };
};

const sureCount = (findings: Finding[]) => findings.filter((finding) => !isFlagged(finding)).length;

export const readEmail: Reader = async (bytes, context) => {
  const { texts, page, attachments, sentOn } = await openEmail(bytes);
  const [text = "", plainAlternative] = texts;
  let printed = await readText(text, { ...context, sentOn });
  if (plainAlternative && sureCount(printed) === 0 && (await context.mayGoOn())) {
    const other = await readText(plainAlternative, { ...context, sentOn });
    if (printed.length === 0 || sureCount(other) > 0) printed = other;
  }
  const { stated, children = [] } = page ? markupLayer(page, text, sentOn ?? context.today) : {};
  return { stated, printed, text, sentOn, children: [...attachments, ...children] };
};
