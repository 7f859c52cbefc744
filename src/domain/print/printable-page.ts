import { type Content, type Html, html } from "./html";

// No page size is named, so the layout follows the paper, A4 or Letter. `.sheet` fits the shorter of the two.
const BASE_STYLES = html`
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  :root { --ink: #15171c; --muted: #595f6b; --line: #dde0e6; --accent: #be123c; }
  body { margin: 0; background: white; color: var(--ink); overflow-wrap: anywhere;
    font: 10pt/1.4 -apple-system, system-ui, "Segoe UI", Roboto, sans-serif; }
  h1, h2, h3, p, figure { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.15; }
  h2 { margin: 7mm 0 2mm; font-size: 12pt; }
  h1, h2, h3 { break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1.6mm 3mm 1.6mm 0; border-bottom: 0.5pt solid var(--line); text-align: left; vertical-align: top; }
  th:last-child, td:last-child { padding-right: 0; }
  tr, figure, .together { break-inside: avoid; page-break-inside: avoid; }
  img, svg { max-width: 100%; }
  .label, thead th { color: var(--muted); font-size: 7.5pt; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
  .muted { color: var(--muted); }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .new-page { break-before: page; page-break-before: always; }
  .sheet { display: block; max-height: 220mm; }
`;

interface PageParts {
  /** A browser offers it as the PDF's file name. */
  title: string;
  /** CSS beyond the shared rules. */
  styles?: Html;
  body: Content;
}

/** A whole page for `Sharing.printPage`. Its own policy lets it run no script and load nothing. */
export const printablePage = ({ title, styles, body }: PageParts): string =>
  String(html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${BASE_STYLES}${styles}</style>
</head>
<body>${body}</body>
</html>`);
