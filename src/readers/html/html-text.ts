import { type HtmlDocument, type HtmlElement, type HtmlNode, isElement, parseHtml } from "./parse-html";

const names = (list: string) => new Set(list.split(" "));

const UNSEEN = names("script style title template noscript svg select");
const BLOCKS = names(
  "address article aside blockquote br caption center dd div dl dt fieldset figure footer form h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section table td th tr ul",
);
// Soft hyphens and zero-width marks, which mailers put into dates to stop phones from making links of them.
const INVISIBLE = /\u00ad|\u034f|[\u200b-\u200f]|\u2060|\ufeff/g;
// A taller cell is a column of the page's layout, which is read from top to bottom.
const MAX_CELL_LINES = 8;

const isHidden = ({ name, attribs }: HtmlElement) =>
  UNSEEN.has(name) || "hidden" in attribs || /(^|[;\s])display\s*:\s*none/i.test(attribs.style ?? "");

const isBlock = ({ name, attribs }: HtmlElement) =>
  BLOCKS.has(name) || /(^|[;\s])display\s*:\s*(block|flex)/i.test(attribs.style ?? "");

/**
 * A footnote's mark, or an element right after another, which a style sheet most likely sets apart. Editors also
 * split a word or a number over several elements, and that stays whole.
 */
function isSetApart({ name, attribs, prev, firstChild }: HtmlElement, before: string): boolean {
  if (/display\s*:\s*inline-block/i.test(attribs.style ?? "")) return true;
  const seam = before.slice(-2) + (firstChild?.type === "text" ? firstChild.data.slice(0, 2) : "");
  if (name === "sup") return /^.\w\d$/.test(seam);
  return prev !== null && isElement(prev) && /^\w([A-Za-z)][A-Z\d]|\d[A-Z])./.test(seam);
}

/** Sets a row's cells side by side, line by line, with a tab between them. */
function rowLines(row: HtmlElement): string[] {
  const cells: string[][] = [];
  for (const cell of row.children) {
    const lines = linesOf([cell]);
    if (lines.length > 0) cells.push(lines);
  }
  const height = cells.reduce((tallest, lines) => Math.max(tallest, lines.length), 0);
  if (cells.length < 2) return cells[0] ?? [];
  if (height > MAX_CELL_LINES) return cells.flat();
  return Array.from({ length: height }, (_, at) =>
    cells
      .map((lines) => lines[at] ?? "")
      .join("\t")
      .trimEnd(),
  );
}

function linesOf(nodes: HtmlNode[]): string[] {
  const lines: string[] = [];
  let line = "";
  const endLine = (keepsSpaces: boolean) => {
    const text = line.replace(INVISIBLE, "");
    if (text.trim()) lines.push(keepsSpaces ? text.trimEnd() : text.replace(/\s+/g, " ").trim());
    line = "";
  };
  const visit = (node: HtmlNode, keepsSpaces: boolean) => {
    if (node.type === "text") line += node.data;
    if (!isElement(node) || isHidden(node)) return;

    const keepsSpacesWithin = keepsSpaces || node.name === "pre";
    if (isBlock(node)) endLine(keepsSpaces);
    else if (isSetApart(node, line)) line += " ";
    if (node.name === "tr") for (const rowLine of rowLines(node)) lines.push(rowLine);
    else for (const child of node.children) visit(child, keepsSpacesWithin);
    if (isBlock(node)) endLine(keepsSpacesWithin);
  };
  for (const node of nodes) visit(node, false);
  endLine(false);
  return lines;
}

/** What a browser would show, with each table row as a line of tab-separated cells. */
export const htmlText = (page: HtmlDocument): string => linesOf(page.children).join("\n");

/** For a field that is plain text from most issuers and HTML from some. */
export const withoutMarkup = (text: string): string =>
  /<(a|b|br|p|div|html|table)[\s/>]/i.test(text) ? htmlText(parseHtml(`<pre>${text}`)) : text;
