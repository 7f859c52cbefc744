import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Column, Inline } from "../layout";
import { Text } from "../text";
import { useFontScale } from "../text-scale";
import { makeStyles, radius, space, typeScale } from "../theme";

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
  /** Lets a form move the focus to a field that is wrong. */
  focusRef?(target: { focus(): void } | null): void;
}

type FrameProps = Pick<FieldProps<unknown>, "label" | "error" | "hint"> & { children: ReactNode };

export function FieldFrame({ label, error, hint, children }: FrameProps) {
  return (
    <Column gap="xs">
      <Text variant="small" color="muted" strong aria-hidden>
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text variant="small" color={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

const NARROWEST_FIELD = 150;

/** Fields side by side, which stack on a narrow screen or in large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = NARROWEST_FIELD * useFontScale();
  return (
    <Inline wrap gap="md" align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
            {field}
          </View>
        ))}
    </Inline>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  text: { fontSize: typeScale.body.fontSize, color: colors.ink },
  wrong: { borderColor: colors.danger },
}));
