import { html as escapingTemplate } from "hono/html";
import type { HtmlEscapedString } from "hono/utils/html";

/** Markup in which every text has been escaped. */
export type Html = HtmlEscapedString;

/** Lists are joined. False and missing values print nothing. */
export type Content = Html | string | number | false | undefined | Content[];

/** A template that escapes what is put in it, but for other `html`. Always quote an attribute's value. */
export const html = (markup: TemplateStringsArray, ...contents: Content[]): Html =>
  // The result is a promise only when a value is, which Content rules out.
  escapingTemplate(markup, ...contents) as Html;
