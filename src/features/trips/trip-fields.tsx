import type { TripForm } from "../../domain/trips/trip-form";
import { DateField } from "../../ui/fields/date-time-fields";
import { FieldRow } from "../../ui/fields/field-frame";
import { TextField } from "../../ui/fields/text-field";
import type { Editor } from "../../ui/fields/use-editor";

/** The few fields that a trip needs. */
export function MainTripFields({ editor: { field, values } }: { editor: Editor<TripForm> }) {
  return (
    <>
      <TextField
        label="Destination"
        placeholder="Where to?"
        autoFocus={values.destination === ""}
        autoCapitalize="words"
        {...field("destination")}
      />
      <FieldRow>
        <DateField label="Start date" {...field("startDate")} />
        <DateField label="End date" near={values.startDate} {...field("endDate")} />
      </FieldRow>
    </>
  );
}
