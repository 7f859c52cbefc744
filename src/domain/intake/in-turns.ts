import { breathe } from "../task";

/** How many of each are worked on before the screen draws. Most bookings have fewer, and never wait. */
const TURN = { lines: 400, legs: 150, candidates: 3000, findings: 16 };

/** Maps a list, and lets the screen draw along the way if it is long. */
export async function mapInTurns<T, R>(
  items: readonly T[],
  unit: keyof typeof TURN,
  work: (item: T) => R,
): Promise<R[]> {
  const results: R[] = [];
  for (const item of items) {
    results.push(work(item));
    if (results.length % TURN[unit] === 0) await breathe();
  }
  return results;
}
