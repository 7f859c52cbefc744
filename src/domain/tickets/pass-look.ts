import type { Fact } from "../events/facts";
import type { Format } from "../format";
import { isCurrency } from "../money/currencies";
import { formatMoney } from "../money/format-money";
import { wallMs } from "../time/dates";
import { stampAt } from "../time/zones";
import type { PassField, WalletPass } from "./wallet-pass";

type PassColours = Required<WalletPass["colours"]>;

const [BLACK, WHITE] = ["#000000", "#ffffff"] as const;
const LEAST_CONTRAST = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** WCAG's relative luminance. */
const luminance = (colour: string): number =>
  CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const level = Number.parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The issuer's colours, except where its text would be too faint to read. */
export function passColours({ colours }: WalletPass): PassColours {
  const { background = WHITE } = colours;
  const legible = (...choices: (string | undefined)[]) =>
    choices.find((colour) => colour && contrast(colour, background) >= LEAST_CONTRAST) ?? BLACK;
  const foreground = legible(colours.foreground, WHITE);
  return { background, foreground, label: legible(colours.label, foreground) };
}

function fieldText({ value, shows, isUtc, currency }: PassField, format: Format, zone: string): string {
  if (currency)
    return isCurrency(currency)
      ? formatMoney({ amount: value, currency }, format.locale)
      : `${value} ${currency}`;
  if (!shows || Number.isNaN(wallMs(value))) return value;
  const at = isUtc ? stampAt(wallMs(value), zone) : value;
  if (shows === "time") return format.time(at) ?? value;
  return shows === "date" ? format.date(at) : format.dayAndTime(at);
}

/** A time that the issuer wrote in UTC is shown in `zone`, and any other as it was written. */
export const passFacts = (fields: PassField[], format: Format, zone: string): Fact[] =>
  fields.map((field) => ({ label: field.label ?? "", value: fieldText(field, format, zone) }));
