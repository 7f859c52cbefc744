import type { PlaceInput } from "../../domain/events/event-form";
import { type Airport, searchAirports } from "../../domain/places/airports";
import type { FieldProps } from "../../ui/fields/field-frame";
import { SelectField } from "../../ui/fields/select-field";
import { pickBySearch } from "../../ui/sheets/search-sheet";
import { Text } from "../../ui/text";

interface AirportChoice {
  place: PlaceInput;
  /** Absent for an airfield that is not in the list. */
  airport?: Airport;
}

const CODE_WIDTH = 48;

function find(query: string): AirportChoice[] {
  if (!query.trim()) return [];
  const listed = searchAirports(query).map((airport) => ({
    airport,
    place: { name: airport.city, code: airport.code },
  }));
  return [...listed, { place: { name: query.trim(), code: "" } }];
}

function describe({ airport, place }: AirportChoice) {
  if (!airport)
    return {
      key: "typed",
      title: `Use “${place.name}”`,
      subtitle: "As typed. Check its time zone yourself.",
    };
  const leading = (
    <Text variant="heading" style={{ minWidth: CODE_WIDTH, flexShrink: 0 }}>
      {airport.code}
    </Text>
  );
  return { key: airport.code, leading, title: `${airport.city}, ${airport.country}`, subtitle: airport.name };
}

export function AirportField({
  value,
  ...field
}: Omit<FieldProps<AirportChoice>, "value"> & { value: PlaceInput }) {
  return (
    <SelectField
      {...field}
      shown={`${value.code} ${value.name}`.trim()}
      placeholder="Airport"
      pick={() => pickBySearch({ title: field.label, label: "Airport code, city or name", find, describe })}
    />
  );
}
