import type { Doubt } from "../domain/intake/finding";
import { type IsoDate, isIsoDate, twoDigits } from "../domain/time/dates";

export const timesIn = (text: string): string[] =>
  [...text.matchAll(/\b([01]?\d|2[0-3])[:h]([0-5]\d)(?: ?([ap])\.?m)?/gi)].map(
    ([, hours, minutes, half]) =>
      `${twoDigits(half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours))}:${minutes}`,
  );

export const datesIn = (text: string, _near: IsoDate): { date: IsoDate; doubts?: Doubt[] }[] =>
  (text.match(/\d{4}-\d\d-\d\d/g) ?? []).filter(isIsoDate).map((date) => ({ date }));

export const referenceIn = (text: string): string | undefined =>
  /(?:[Rr]eference:|conf #) ?([A-Z\d]{5,20})\b/.exec(text)?.[1];

export const trainNumberIn = (text: string): string | undefined =>
  /\b(ICE|IC|EC|TGV|RE|RJ) ?\d{1,5}\b/.exec(text)?.[0];
