import type { IsoDate } from "../../domain/time/dates";
import { type MomentInput, passesOf, readMoment } from "../../domain/time/moment-input";
import { ChoiceChips } from "../chips";
import { Column } from "../layout";
import { DateField, TimeField } from "./date-time-fields";
import { FieldFrame, type FieldProps, FieldRow } from "./field-frame";
import { ZoneField } from "./zone-field";

interface MomentFieldsProps extends FieldProps<MomentInput> {
  near?: IsoDate;
  datePlaceholder?: string;
  timePlaceholder?: string;
}

/** "<label> date", "<label> time" and "<label> time zone". In a repeated hour it asks which pass is meant. */
export function MomentFields({
  label,
  value,
  onChange,
  error,
  focusRef,
  near,
  datePlaceholder,
  timePlaceholder,
}: MomentFieldsProps) {
  const reading = readMoment(value);
  const wrongPart = "part" in reading ? reading.part : value.time ? "time" : "date";
  const part = (name: keyof MomentInput) => ({
    value: value[name],
    onChange: (text: string) => onChange({ ...value, [name]: text }),
    ...(name === wrongPart && { error, focusRef }),
  });
  const passes = passesOf(value).map((pass, index) => ({
    value: pass,
    label: `${index === 0 ? "Before" : "After"} the clocks go back`,
  }));
  return (
    <Column gap="md">
      <FieldRow>
        <DateField label={`${label} date`} near={near} placeholder={datePlaceholder} {...part("date")} />
        <TimeField label={`${label} time`} placeholder={timePlaceholder} {...part("time")} />
      </FieldRow>
      {passes.length > 1 && (
        <FieldFrame label={`Which ${value.time}?`} error={part("chosen").error}>
          <ChoiceChips label={`Which ${value.time}?`} options={passes} {...part("chosen")} />
        </FieldFrame>
      )}
      <ZoneField label={`${label} time zone`} on={value.date || near} {...part("zone")} />
    </Column>
  );
}
