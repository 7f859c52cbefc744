/** Gives each seeker at most one partner, and no partner twice. Every test has its turn before the next, looser one. */
export function pairUp<Seeker, Partner>(
  seekers: readonly Seeker[],
  candidatesFor: (seeker: Seeker) => readonly Partner[],
  tests: ((seeker: Seeker, partner: Partner) => boolean)[],
): Map<Seeker, Partner> {
  const pairs = new Map<Seeker, Partner>();
  const taken = new Set<Partner>();
  for (const fits of tests) {
    for (const seeker of seekers) {
      if (pairs.has(seeker)) continue;
      const partner = candidatesFor(seeker).find((other) => !taken.has(other) && fits(seeker, other));
      if (partner === undefined) continue;
      pairs.set(seeker, partner);
      taken.add(partner);
    }
  }
  return pairs;
}
