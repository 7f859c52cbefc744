const MOST_NAMED = 4;

/** "Lisbon and Oslo", or "Lisbon, Oslo, Kyoto and 12 more". */
export function namesOf(names: string[]): string {
  const first = names.slice(0, Math.min(names.length, MOST_NAMED) - 1);
  const rest = names.slice(first.length);
  return [first.join(", "), rest.length > 1 ? `${rest.length} more` : rest[0]].filter(Boolean).join(" and ");
}
