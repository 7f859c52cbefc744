import { isObject, type JsonObject } from "../../domain/json";
import type { PassField, WalletPass } from "../../domain/tickets/wallet-pass";
import { withoutMarkup } from "../html/html-text";
import { objectOf, objectsOf, textOf } from "../loose-json";

type Translate = (...values: unknown[]) => string | undefined;

const STYLES = ["boardingPass", "eventTicket", "coupon", "storeCard"] as const;
const TRANSITS = ["air", "train", "bus", "boat"] as const;
const MAX_CHANNEL = 255;
// Wallet shows up to five in a row on the front, and the longest backs have a few dozen.
const MAX_FIELDS_IN_ROW = 200;

/** `#rrggbb` for the `rgb(…)` that Wallet asks for, and for the `rgba(…)` and hex that issuers also write. */
function colourOf(value: unknown): string | undefined {
  const text = textOf(value)?.toLowerCase().replace(/\s/g, "") ?? "";
  if (/^#[\da-f]{3}$/.test(text)) return text.replace(/\w/g, "$&$&");
  if (/^#?[\da-f]{6}$/.test(text)) return `#${text.slice(-6)}`;
  const channels = /^rgba?\((\d+)(?:\.\d+)?,(\d+)(?:\.\d+)?,(\d+)/.exec(text)?.slice(1);
  const hex = channels?.map((channel) =>
    Math.min(Number(channel), MAX_CHANNEL).toString(16).padStart(2, "0"),
  );
  return hex && `#${hex.join("")}`;
}

function partsShown({ dateStyle, timeStyle }: JsonObject, value: string): PassField["shows"] {
  if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d/.test(value)) return undefined;
  const [showsDate, showsTime] = [dateStyle, timeStyle].map((style) => style && style !== "PKDateStyleNone");
  if (showsDate) return showsTime ? "date-time" : "date";
  return showsTime ? "time" : undefined;
}

const fieldsOf = (entries: unknown, translate: Translate): PassField[] =>
  objectsOf(entries)
    .slice(0, MAX_FIELDS_IN_ROW)
    .map((entry) => {
      const value = withoutMarkup(translate(entry.value, entry.attributedValue) ?? "");
      const shows = partsShown(entry, value);
      return {
        key: textOf(entry.key) ?? "",
        label: translate(entry.label),
        value,
        shows,
        isUtc: (shows && value.endsWith("Z") && entry.ignoresTimeZone !== true) || undefined,
        currency: /^-?\d+(\.\d+)?$/.test(value) ? textOf(entry.currencyCode) : undefined,
      };
    })
    .filter(({ label, value }) => label || value);

/** The pass as it is shown, from its pass.json. */
export function passFace(json: JsonObject, strings: Map<string, string>): Omit<WalletPass, "images"> {
  const translate: Translate = (...values) => {
    const text = textOf(...values);
    return text && textOf(strings.get(text) ?? text);
  };
  const style = STYLES.find((name) => isObject(json[name])) ?? "generic";
  const layout = objectOf(json[style]);
  const transit = TRANSITS.find((name) => textOf(layout.transitType)?.toLowerCase().endsWith(name));
  return {
    style,
    transit: style === "boardingPass" ? (transit ?? "generic") : undefined,
    organization: translate(json.organizationName) ?? "",
    description: translate(json.description) ?? "",
    logoText: translate(json.logoText),
    colours: {
      background: colourOf(json.backgroundColor),
      foreground: colourOf(json.foregroundColor),
      label: colourOf(json.labelColor),
    },
    fields: {
      header: fieldsOf(layout.headerFields, translate),
      primary: fieldsOf(layout.primaryFields, translate),
      secondary: fieldsOf(layout.secondaryFields, translate),
      auxiliary: fieldsOf(layout.auxiliaryFields, translate),
      back: fieldsOf([layout.additionalInfoFields, layout.backFields].flat(), translate),
    },
    voided: json.voided === true || undefined,
  };
}
