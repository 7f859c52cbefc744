import type { Draft } from "../draft";
import { type Line, linesBetween } from "../page";

const REACH = { above: 1, below: 12, alone: 30 };

/** The lines that tell of a draft's seat, gate and boarding time: its own, and those down to the next draft. */
export function sectionOf(
  draft: Draft,
  before: Draft | undefined,
  next: Draft | undefined,
  lines: Line[],
): Line[] {
  if (!before && !next)
    return linesBetween(lines, draft.firstLine - REACH.alone, draft.lastLine + REACH.alone);
  const isRoomAbove = !before || draft.firstLine - before.lastLine > 2 * REACH.above;
  const last = Math.min(
    draft.lastLine + REACH.below,
    Math.max(draft.lastLine, (next?.firstLine ?? Infinity) - 1),
  );
  return linesBetween(
    lines,
    draft.firstLine - (isRoomAbove && lines[draft.firstLine - 1]?.isCaption ? REACH.above : 0),
    last,
  );
}
