import { uniq } from "es-toolkit/array/uniq";
import { searchZones } from "../../domain/places/zone-search";
import { type IsoDate, isIsoDate, wallMs } from "../../domain/time/dates";
import { isKnownZone, offsetAt, offsetText, zoneCity } from "../../domain/time/zones";
import { pickBySearch } from "../sheets/search-sheet";
import { useSurroundings } from "../surroundings";
import type { FieldProps } from "./field-frame";
import { SelectField } from "./select-field";

/** `on` is the day whose offset from UTC is shown. */
export function ZoneField({ on, value, ...field }: FieldProps<string> & { on?: IsoDate }) {
  const { today, timeZone } = useSurroundings();
  const noon = wallMs(`${on && isIsoDate(on) ? on : today}T12:00`);
  const offsetOf = (zone: string) => `UTC${offsetText(offsetAt(noon, zone))}`;
  const suggested = uniq([value, timeZone])
    .filter(isKnownZone)
    .map((zone) => ({ zone, city: zoneCity(zone) }));
  const pick = () =>
    pickBySearch({
      title: field.label,
      label: "City, country or zone",
      find: (query) => (query.trim() ? searchZones(query) : suggested),
      describe: ({ zone, city }) => ({ key: zone, title: city, subtitle: zone, value: offsetOf(zone) }),
    }).then((choice) => choice?.zone);
  return (
    <SelectField
      {...field}
      shown={isKnownZone(value) ? `${zoneCity(value)} (${offsetOf(value)})` : undefined}
      pick={pick}
    />
  );
}
