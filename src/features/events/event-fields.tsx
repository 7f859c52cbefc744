import type { ReactNode } from "react";
import { CATEGORY_NAMES, categoryOf, type EventCategory, isJourney } from "../../domain/events/category";
import { type EventForm, formType } from "../../domain/events/event-form";
import { withAirport, withStart } from "../../domain/events/form-edits";
import { END_NAMES, gateName } from "../../domain/events/wording";
import { EVENT_TYPES, OTHER_KINDS } from "../../domain/records/event";
import type { IsoDate } from "../../domain/time/dates";
import { ChoiceChips } from "../../ui/chips";
import { CATEGORY_GLYPHS } from "../../ui/event-icon";
import { FieldRow } from "../../ui/fields/field-frame";
import { FoldOut } from "../../ui/fields/fold-out";
import { MomentFields } from "../../ui/fields/moment-fields";
import { MoneyField } from "../../ui/fields/money-field";
import { TextField } from "../../ui/fields/text-field";
import type { Editor } from "../../ui/fields/use-editor";
import { Column } from "../../ui/layout";
import { AirportField } from "./airport-field";

interface EditorProps {
  editor: Editor<EventForm>;
}

const option = <Category extends EventCategory>(value: Category) => ({
  value,
  label: CATEGORY_NAMES[value],
  icon: CATEGORY_GLYPHS[value],
});
const TYPE_OPTIONS = EVENT_TYPES.map(option);
const KIND_OPTIONS = [...OTHER_KINDS.map(option), { value: "" as const, label: "Something else" }];

const CODE_INPUT = { autoCapitalize: "characters", autoCorrect: false } as const;

function RouteFields({ editor: { field, values, change } }: EditorProps) {
  const end = (name: "origin" | "destination", label: string) =>
    values.type === "flight" ? (
      <AirportField
        label={label}
        {...field(name)}
        onChange={({ place, airport }) => change(withAirport(values, name, place, airport?.zone))}
      />
    ) : (
      <TextField
        label={label}
        {...field(name)}
        value={values[name].name}
        onChange={(text) => change({ [name]: { name: text, code: "" } })}
      />
    );
  return (
    <FieldRow>
      {end("origin", "From")}
      {end("destination", "To")}
    </FieldRow>
  );
}

interface MainFieldsProps extends EditorProps {
  /** Supplies a missing year. */
  near?: IsoDate;
  /** Where the traveler is at a wall time. The zone follows it until one is chosen. */
  zoneAt?(wall: string): string;
}

/** The few fields that an event needs. */
export function MainEventFields({ editor, near, zoneAt }: MainFieldsProps) {
  const { field, values, change } = editor;
  const category = categoryOf(formType(values));
  const travels = isJourney(formType(values));
  const names = END_NAMES[category];
  return (
    <>
      <Column gap="sm">
        <ChoiceChips tiles label="Type" options={TYPE_OPTIONS} {...field("type")} />
        {values.type === "other" && <ChoiceChips label="Kind" options={KIND_OPTIONS} {...field("kind")} />}
      </Column>
      {travels ? <RouteFields editor={editor} /> : <TextField label="Title" {...field("title")} />}
      <MomentFields
        label={names.start}
        near={near}
        timePlaceholder="All day"
        {...field("start")}
        onChange={(start) => change(withStart(values, start, zoneAt))}
      />
      <MomentFields
        label={names.end}
        near={values.start.date}
        datePlaceholder="Same day"
        timePlaceholder="Optional"
        {...field("end")}
      />
      <FieldRow>
        {travels && (
          <TextField label={`${CATEGORY_NAMES[category]} number`} {...CODE_INPUT} {...field("number")} />
        )}
        <TextField label="Booking reference" {...CODE_INPUT} {...field("bookingRef")} />
      </FieldRow>
    </>
  );
}

export function MoreEventFields({
  editor: { field, values, errors },
  costNote,
}: EditorProps & { costNote?: ReactNode }) {
  const travels = isJourney(formType(values));
  const isSeated =
    travels || values.type === "event" || Boolean(values.terminal || values.gate || values.seat);
  const { terminal, gate, seat, locationText, address, cost, notes, title } = errors;
  return (
    <FoldOut
      label="More details"
      reveal={[terminal, gate, seat, locationText, address, cost, notes, travels && title].some(Boolean)}
    >
      <MoneyField label="Cost" {...field("cost")} />
      {costNote}
      {isSeated && (
        <FieldRow>
          {(travels || values.terminal !== "") && (
            <TextField label="Terminal" {...CODE_INPUT} {...field("terminal")} />
          )}
          <TextField label={gateName(categoryOf(formType(values)))} {...CODE_INPUT} {...field("gate")} />
          <TextField label="Seat" {...CODE_INPUT} {...field("seat")} />
        </FieldRow>
      )}
      {travels && <TextField label="Title" placeholder="The number and route" {...field("title")} />}
      <TextField label="Location" {...field("locationText")} />
      <TextField label="Address" {...field("address")} />
      <TextField label="Notes" multiline {...field("notes")} />
    </FoldOut>
  );
}
