import ICAL from "ical.js";
import type { JsonObject } from "../../domain/json";
import { tryParse } from "../../domain/try-parse";

export interface CalendarProperty {
  parameters: JsonObject;
  value: string;
}

export interface CalendarComponent {
  /** In lower case, as are the names of its properties. */
  name: string;
  properties: Map<string, CalendarProperty>;
  /** From its BEGIN to its END. */
  source(): string;
}

// With no known properties, ical.js leaves values as they are written instead of garbling lax dates.
const AS_WRITTEN = { ...ICAL.design.icalendar, property: {} };
const PROPERTY_LINE = /^[A-Z][A-Z\d-]{2,}[;:]|^(?:x-|dtstart|dtend|summary|location|description)/;
// Outlook's zone names hold colons, and not everyone who copies them adds the quotes.
const UNQUOTED_ZONE = /^(DT\w+;TZID=)([^";]+)(:\d{8}[\dTZ]*)$/;

// ical.js slows with the square of their number.
const MAX_PARAMETERS_LENGTH = 2000;

const unescaped = (value: string): string => ICAL.design.icalendar.value.text.fromICAL(value);

function parseProperty(line: string): [name: string, CalendarProperty] | undefined {
  if (!PROPERTY_LINE.test(line) || line.indexOf(":") > MAX_PARAMETERS_LENGTH) return undefined;
  return tryParse(() => {
    const [name, parameters, , value] = ICAL.parse.property(
      line.replace(UNQUOTED_ZONE, '$1"$2"$3'),
      AS_WRITTEN,
    );
    return [name, { parameters, value: unescaped(String(value)) }];
  });
}

/** Every component, however deep. It goes line by line, so that one faulty line does not cost the calendar. */
export function calendarComponents(text: string): CalendarComponent[] {
  const lines = text
    .replace(/\r+\n?/g, "\n")
    .replace(/\n[ \t]/g, "")
    .split("\n");
  const components: CalendarComponent[] = [];
  const open: { name: string; properties: CalendarComponent["properties"]; from: number }[] = [];
  let runningText: CalendarProperty | undefined;
  const close = (to: number) => {
    const component = open.pop();
    if (component)
      components.push({ ...component, source: () => lines.slice(component.from, to + 1).join("\n") });
  };
  lines.forEach((line, at) => {
    const [, edge, name = ""] = /^(begin|end):(\w+)$/.exec(line.trim().toLowerCase()) ?? [];
    if (edge === "begin") open.push({ name, properties: new Map(), from: at });
    if (edge === "end") close(at);
    const property = edge ? undefined : parseProperty(line.trimEnd());
    if (property) open.at(-1)?.properties.set(...property);
    if (property || edge) runningText = property?.[0] === "description" ? property[1] : undefined;
    // Some issuers break a description's lines without escaping them.
    else if (runningText) runningText.value += `\n${unescaped(line)}`;
  });
  while (open.length > 0) close(lines.length);
  return components;
}
