import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { Icon } from "../icon";
import { Tappable } from "../tappable";
import { Text } from "../text";
import { space } from "../theme";
import { FieldFrame, type FieldProps, useFieldStyles } from "./field-frame";

interface SelectFieldProps<Value> extends Omit<FieldProps<Value>, "value"> {
  /** The chosen value in words. */
  shown: string | undefined;
  placeholder?: string;
  pick(): Promise<Value | undefined>;
}

export function SelectField<Value>({
  label,
  shown,
  placeholder = "Choose",
  error,
  hint,
  focusRef,
  pick,
  onChange,
}: SelectFieldProps<Value>) {
  const field = useFieldStyles();
  async function choose() {
    const value = await pick();
    if (value !== undefined) onChange(value);
  }
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Tappable
        ref={focusRef}
        aria-label={shown ? `${label}: ${shown}` : label}
        onPress={choose}
        style={[field.box, styles.select, Boolean(error) && field.wrong]}
      >
        <Text color={shown ? "ink" : "muted"} numberOfLines={1}>
          {shown || placeholder}
        </Text>
        <Icon glyph={ChevronDown} color="muted" size={18} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.xs },
});
