import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useRef } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm, useWatch } from "react-hook-form";
import { attempt } from "../sheets/dialogs";
import type { FieldProps } from "./field-frame";

type Schema<Form extends FieldValues> = Parameters<typeof standardSchemaResolver<Form, unknown, Form>>[0];

export interface Editor<Form> {
  values: Form;
  errors: Partial<Record<keyof Form, string>>;
  hasEdits: boolean;
  isSaving: boolean;
  /** The props that tie a field to the form. */
  field<Name extends keyof Form>(name: Name): Omit<FieldProps<Form[Name]>, "label">;
  change(changes: Partial<Form>): void;
  /** Saves a valid form and shows a failure, or moves to the first field that is wrong. */
  submit(save: (form: Form) => unknown): Promise<unknown>;
}

/** A form whose rules are an arktype schema. */
export function useEditor<Form extends FieldValues>(schema: Schema<Form>, initial: () => Form): Editor<Form> {
  const defaults = useRef<Form>(undefined);
  defaults.current ??= initial();
  const form = useForm<Form>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaults.current as DefaultValues<Form>,
  });
  const values = useWatch({ control: form.control }) as Form;
  const focusTargets = useRef(new Map<keyof Form, { focus(): void } | null>()).current;
  const errors = Object.fromEntries(
    Object.entries(form.formState.errors).map(([name, error]) => [name, error?.message]),
  ) as Editor<Form>["errors"];

  function change(changes: FieldValues) {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as Path<Form>, value, { shouldDirty: true });
    // One field's change can mend another's error.
    if (form.formState.isSubmitted) void form.trigger();
  }

  return {
    values,
    errors,
    hasEdits: form.formState.isDirty,
    isSaving: form.formState.isSubmitting,
    change,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => change({ [name]: value }),
      focusRef: (target) => void focusTargets.set(name, target),
    }),
    // Enter can be pressed again while the first save runs.
    submit: async (save) =>
      form.formState.isSubmitting ||
      form.handleSubmit(
        (valid) => attempt(() => save(valid)),
        (problems) => [...focusTargets].find(([name, target]) => target && name in problems)?.[1]?.focus(),
      )(),
  };
}
