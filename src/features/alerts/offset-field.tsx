import type { OffsetInput } from "../../domain/alerts/offset-input";
import { ChoiceChips } from "../../ui/chips";
import type { FieldProps } from "../../ui/fields/field-frame";
import { TextField } from "../../ui/fields/text-field";
import { Column } from "../../ui/layout";

const UNITS = [
  { value: "minutes", label: "Minutes" },
  { value: "hours", label: "Hours" },
  { value: "days", label: "Days" },
] as const;

/** `label` follows the unit: "before departure" gives "Hours before departure". */
export function OffsetField({
  label,
  value,
  onChange,
  onSubmit,
  ...field
}: FieldProps<OffsetInput> & { onSubmit(): void }) {
  return (
    <Column gap="sm">
      <TextField
        {...field}
        label={`${UNITS.find((unit) => unit.value === value.unit)?.label} ${label}`}
        inputMode="decimal"
        selectTextOnFocus
        value={value.amount}
        onChange={(amount) => onChange({ ...value, amount })}
        onSubmitEditing={() => onSubmit()}
      />
      <ChoiceChips
        label="Unit"
        options={UNITS}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
    </Column>
  );
}
