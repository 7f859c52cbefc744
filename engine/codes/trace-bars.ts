import { edgesOf, type Grid, rowOfRuns } from "./grid";

/** A row is a string of characters, each so many runs and modules wide, closed by one more bar. */
const STRUCTURE = {
  pdf417: { runs: 8, modules: 17, closingBar: 1 },
  code128: { runs: 6, modules: 11, closingBar: 2 },
};

type BarFormat = keyof typeof STRUCTURE;

/** The widths, in modules, of the runs on one line of pixels. */
function measureLine(line: Uint8Array, format: BarFormat): number[] | undefined {
  const { runs, modules, closingBar } = STRUCTURE[format];
  const edges = edgesOf(line).slice(0, -1);
  if (edges.length <= runs || edges.length % runs !== 1) return undefined;
  const widths: number[] = [];
  for (let first = 0; first + runs < edges.length; first += runs) {
    const [start = 0, ...ends] = edges.slice(first, first + runs + 1);
    const moduleWidth = (Math.max(...ends) - start) / modules;
    const onGrid = ends.map((end) => Math.round((end - start) / moduleWidth));
    widths.push(...onGrid.map((end, index) => end - (onGrid[index - 1] ?? 0)));
  }
  return widths.includes(0) ? undefined : [...widths, closingBar];
}

/** Recovers the issuer's own modules from a straightened symbol, for the formats whose reader gives none. */
export function traceBars(symbol: Grid, format: BarFormat): Grid {
  const patterns = new Map<string, { widths: number[]; lines: number }>();
  for (const line of symbol) {
    const widths = measureLine(line, format);
    if (widths) patterns.set(`${widths}`, { widths, lines: (patterns.get(`${widths}`)?.lines ?? 0) + 1 });
  }
  const seen = [...patterns.values()];
  const mostLines = Math.max(...seen.map(({ lines }) => lines));
  // A pattern seen on few lines is the blur between two rows.
  const rows =
    format === "code128"
      ? seen.filter(({ lines }) => lines === mostLines).slice(0, 1)
      : seen.filter(({ lines }) => lines > mostLines / 3);
  return rows.map(({ widths }) => rowOfRuns(widths));
}
