import { createContext, type ReactNode, use } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { useScaledSize } from "../text-scale";
import { TAP_SIZE, typeScale, useColors } from "../theme";
import { FieldFrame, type FieldProps, useFieldStyles } from "./field-frame";

export interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, "value" | "onChange"> {
  /** A button at the end of the box. */
  accessory?: ReactNode;
}

/** Around a short form: what Enter does in its one-line fields. */
export const SubmitOnEnter = createContext<(() => unknown) | undefined>(undefined);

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
  const scaledSize = useScaledSize({ fontSize: typeScale.body.fontSize }, input);
  const submit = use(SubmitOnEnter);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={styles.holder}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          placeholderTextColor={useColors().muted}
          autoComplete="off"
          {...(submit &&
            !input.multiline && { onSubmitEditing: () => submit(), enterKeyHint: "go", blurOnSubmit: false })}
          {...input}
          ref={focusRef}
          onChangeText={onChange}
          style={[
            field.box,
            field.text,
            scaledSize,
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
