import type { TripRecord } from "../records/library";

/** A trip in a section of the list, with its neighbours there. */
export interface TripRow {
  key: string;
  record: TripRecord;
  aboveId?: string;
  belowId?: string;
}

export type ListRow = TripRow | { key: string; heading: string };

function section(heading: string, records: TripRecord[]): ListRow[] {
  const rows = records.map((record, index) => ({
    key: `${heading}:${record.trip.id}`,
    record,
    aboveId: records[index - 1]?.trip.id,
    belowId: records[index + 1]?.trip.id,
  }));
  return rows.length > 0 ? [{ key: heading, heading }, ...rows] : [];
}

export const listRows = (records: TripRecord[]): ListRow[] => [
  ...section(
    "Favorites",
    records.filter(({ trip }) => trip.isFavorite),
  ),
  ...section("All trips", records),
];

/** The trip that was dragged, and the one whose place it takes. A drag past its section stops at the edge. */
export function dropOf(
  rows: ListRow[],
  from: number,
  to: number,
): { moved: TripRecord; target: TripRecord } | undefined {
  const path = from < to ? rows.slice(from, to + 1) : rows.slice(to, from + 1).reverse();
  const passed: TripRecord[] = [];
  for (const row of path) {
    if ("heading" in row) break;
    passed.push(row.record);
  }
  const [moved, target] = [passed.shift(), passed.pop()];
  return moved && target && { moved, target };
}
