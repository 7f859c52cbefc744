import { dequal } from "dequal";
import { type ReactNode, useEffect } from "react";
import { EventForm } from "../../domain/events/event-form";
import { TripForm } from "../../domain/trips/trip-form";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { SubmitOnEnter } from "../../ui/fields/text-field";
import { type Editor, useEditor } from "../../ui/fields/use-editor";
import { confirmDiscard } from "../../ui/fields/use-leave-guard";
import { presentSheet } from "../../ui/sheets/present";
import { MainEventFields, MoreEventFields } from "../events/event-fields";
import { MainTripFields } from "../trips/trip-fields";

interface SheetForm<Form extends object> {
  title: string;
  schema: Parameters<typeof useEditor<Form>>[0];
  fields(editor: Editor<Form>, submit: () => unknown): ReactNode;
}

interface BodyProps<Form extends object> extends SheetForm<Form> {
  initial: Form;
  onChange(form: Form): void;
  onDone(form: Form): void;
}

function FormBody<Form extends object>({ schema, fields, initial, onChange, onDone }: BodyProps<Form>) {
  const editor = useEditor(schema, () => initial);
  useEffect(() => onChange(editor.values), [onChange, editor.values]);
  const submit = () => editor.submit(onDone);
  return (
    <>
      {fields(editor, submit)}
      <Button label="Done" onPress={submit} />
    </>
  );
}

/** Resolves to the valid form, or to nothing once the traveler has let their edits go. */
async function fillIn<Form extends object>(
  form: SheetForm<Form>,
  initial: Form,
  shown = initial,
): Promise<Form | undefined> {
  let typed = shown;
  const remember = (values: Form) => {
    typed = values;
  };
  const done = await presentSheet<Form>({ title: form.title, sticky: true }, (close) => (
    <FormBody<Form> {...form} initial={shown} onChange={remember} onDone={close} />
  ));
  return done || dequal(typed, initial) || (await confirmDiscard()) ? done : fillIn(form, initial, typed);
}

export const editEventForm = (initial: EventForm, reasons: string[], zoneAt?: (wall: string) => string) =>
  fillIn<EventForm>(
    {
      title: "Edit item",
      schema: EventForm,
      fields: (editor) => (
        <>
          {reasons.length > 0 && <Banner tone="warning" title="Check this" detail={reasons.join(" ")} />}
          <MainEventFields editor={editor} near={initial.start.date} zoneAt={zoneAt} />
          <MoreEventFields editor={editor} />
        </>
      ),
    },
    initial,
  );

export const editTripForm = (initial: TripForm) =>
  fillIn<TripForm>(
    {
      title: "New trip",
      schema: TripForm,
      fields: (editor, submit) => (
        <SubmitOnEnter value={submit}>
          <MainTripFields editor={editor} />
        </SubmitOnEnter>
      ),
    },
    initial,
  );
