import type { PreparedCode } from "../../domain/documents/prepared";
import type { Finding } from "../../domain/intake/finding";
import { MAX_LINE_LENGTH } from "../../domain/records/fields";

const line = (text?: string) => text?.slice(0, MAX_LINE_LENGTH) || undefined;

/**
 * Which rides or days a code is for, and whose it is. Most railways and venues seal their codes,
 * so that nothing is `stated` and only what is `printed` on the code's page tells.
 */
export function describeBeside(
  stated: Finding[],
  printed: Finding[],
  isAloneOnPage: boolean,
): PreparedCode["beside"] {
  const findings = isAloneOnPage || stated.length === 0 ? [...stated, ...printed] : stated;
  if (findings.length === 0) return undefined;
  const only = (values: (string | undefined)[]) =>
    isAloneOnPage && new Set(values).size === 1 ? line(values[0]) : undefined;
  return {
    traveler: only(findings.flatMap(({ travelers = [] }) => travelers)),
    seat: only(findings.map(({ seat }) => seat)),
    covers: findings.map(({ start, origin, destination, number }) => ({
      start,
      from: line(origin?.name),
      to: line(destination?.name),
      number: line(number),
    })),
  };
}
