import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { TAP_SIZE, useColors } from "../theme";
import { FieldFrame, type FieldProps, useFieldStyles } from "./field-frame";

export interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, "value" | "onChange"> {
  /** A button at the end of the box. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  onChange,
  focusRef,
  accessory,
  style,
  ...input
}: TextFieldProps) {
  const field = useFieldStyles();
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={styles.holder}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          placeholderTextColor={useColors().muted}
          autoComplete="off"
          {...input}
          ref={focusRef}
          onChangeText={onChange}
          style={[
            field.box,
            field.text,
            input.multiline && styles.multiline,
            Boolean(accessory) && styles.beforeAccessory,
            Boolean(error) && field.wrong,
            style,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: "center" },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  beforeAccessory: { paddingRight: TAP_SIZE },
  accessory: { position: "absolute", right: 0 },
});
