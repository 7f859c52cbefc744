import { router } from "expo-router";
import { useState } from "react";
import { type CoverChange, createTrip, updateTrip } from "../../actions/trips/save-trip";
import { changedFields } from "../../domain/changes";
import type { TripRecord } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import { TripForm, tripDetails, tripForm } from "../../domain/trips/trip-form";
import { Button } from "../../ui/button";
import { TextField } from "../../ui/fields/text-field";
import { useEditor } from "../../ui/fields/use-editor";
import { useLeaveGuard } from "../../ui/fields/use-leave-guard";
import { ZoneField } from "../../ui/fields/zone-field";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { useSurroundings } from "../../ui/surroundings";
import { ItineraryButton } from "../intake/import-button";
import { useApp } from "../shell/app-context";
import { CoverField } from "./cover-field";
import { MainTripFields } from "./trip-fields";

export function TripEditor({ record }: { record?: TripRecord }) {
  const app = useApp();
  const { timeZone } = useSurroundings();
  const [initial] = useState(() => tripForm(record?.trip ?? { homeTimeZone: timeZone }));
  const editor = useEditor(TripForm, () => initial);
  const { field, values } = editor;
  const [cover, setCover] = useState<CoverChange>();
  const markSaved = useLeaveGuard(editor.hasEdits || cover !== undefined);
  const parent = record && routes.trip(record.trip.id);

  async function save(form: TripForm) {
    if (record) {
      await updateTrip(app, record.trip.id, changedFields(tripDetails(initial), tripDetails(form)), cover);
      markSaved();
      goBack(parent);
    } else {
      const tripId = await createTrip(app, tripDetails(form), cover);
      markSaved();
      router.replace(routes.trip(tripId));
    }
  }

  const submit = () => editor.submit(save);
  return (
    <Page
      title={record ? "Edit trip" : "New trip"}
      parent={parent}
      onSubmit={submit}
      footer={<Button grow label="Save" busy={editor.isSaving} onPress={submit} />}
    >
      <MainTripFields editor={editor} />
      {!record && <ItineraryButton replaces />}
      <CoverField record={record} destination={values.destination} change={cover} onChange={setCover} />
      <TextField label="Note" multiline {...field("note")} />
      <ZoneField label="Home time zone" {...field("homeTimeZone")} />
    </Page>
  );
}
