import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { type IsoDate, isClockTime, isIsoDate } from "../../domain/time/dates";
import { parseTypedDate, parseTypedTime } from "../../domain/time/typed";
import { Icon } from "../icon";
import { type PickerButtonProps, useSurroundings } from "../surroundings";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";

type TypedProps = FieldProps<string> & { placeholder?: string };

interface Reading {
  mode: PickerButtonProps["mode"];
  parse(text: string): string | undefined;
  /** The value in the locale's words, if it is a valid one. */
  shown: string | undefined;
  opensAt: string;
}

/** Holds what was understood, or else the text as typed for the form to refuse. Leaving it shows how it was read. */
function TypedOrPicked({ mode, parse, shown, opensAt, value, onChange, ...field }: TypedProps & Reading) {
  const { PickerButton } = useSurroundings();
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  // A spelling that cannot be read back, such as a Thai month, could not be edited either.
  const editable = shown && parse(shown) === value ? shown : value;
  function type(text: string) {
    const understood = parse(text) ?? text.trim();
    setTyped({ text, value: understood });
    onChange(understood);
  }
  return (
    <TextField
      {...field}
      value={typed?.value === value ? typed.text : editable}
      onChange={type}
      onBlur={() => setTyped(undefined)}
      placeholder={field.placeholder ?? "Type or pick"}
      selectTextOnFocus
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      accessory={
        <PickerButton
          mode={mode}
          label={`Pick ${field.label.toLowerCase()}`}
          value={shown ? value : opensAt}
          onPick={onChange}
        >
          <Icon glyph={mode === "date" ? Calendar : Clock} color="accent" size={20} />
        </PickerButton>
      }
    />
  );
}

interface DateFieldProps extends TypedProps {
  /** Supplies a missing year, and is where the picker opens. */
  near?: IsoDate;
  read?: typeof parseTypedDate;
}

export function DateField({ near, read = parseTypedDate, ...field }: DateFieldProps) {
  const { format, today } = useSurroundings();
  const anchor = near && isIsoDate(near) ? near : today;
  return (
    <TypedOrPicked
      {...field}
      mode="date"
      parse={(text) => read(text, format.dateHabits(), anchor)}
      shown={isIsoDate(field.value) ? format.date(field.value) : undefined}
      opensAt={anchor}
    />
  );
}

/** Its value is `HH:mm`. */
export function TimeField(field: TypedProps) {
  const { format, today } = useSurroundings();
  const shown = isClockTime(field.value) ? format.time(`${today}T${field.value}`) : undefined;
  return <TypedOrPicked {...field} mode="time" parse={parseTypedTime} shown={shown} opensAt="12:00" />;
}
