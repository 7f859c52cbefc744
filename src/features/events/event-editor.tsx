import { dequal } from "dequal";
import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { createEvent, updateEvent } from "../../actions/events/save-event";
import { describeOffset } from "../../domain/alerts/offset";
import { changedFields } from "../../domain/changes";
import { EventForm, eventDetails, eventForm, formTimes } from "../../domain/events/event-form";
import { startInstant } from "../../domain/events/span";
import { isOutsideTrip, zoneOnTrip } from "../../domain/events/whereabouts";
import { moneyOf } from "../../domain/money/money-input";
import type { TripEvent } from "../../domain/records/event";
import type { TripRecord } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import { hasTime, MINUTE_MS } from "../../domain/time/dates";
import { tripStatus } from "../../domain/trips/status";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { useEditor } from "../../ui/fields/use-editor";
import { useLeaveGuard } from "../../ui/fields/use-leave-guard";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { SwitchRow } from "../../ui/row";
import { showMessage } from "../../ui/sheets/dialogs";
import { useSurroundings } from "../../ui/surroundings";
import { UnsettledWarning } from "../costs/unsettled-warning";
import { TicketsField } from "../documents/tickets-field";
import { useApp, useLibrary, useNow } from "../shell/app-context";
import { MainEventFields, MoreEventFields } from "./event-fields";
import { OutsideTripWarning } from "./outside-trip-warning";
import { useTicketFill } from "./use-ticket-fill";

function useInitialForm(record: TripRecord, event?: TripEvent): EventForm {
  const { format, today } = useSurroundings();
  const currency = useLibrary(({ settings }) => settings.homeCurrency);
  const [initial] = useState(() => {
    const money = { currency, decimalMark: format.decimalMark() };
    if (event) return eventForm(event, money);
    const startAt = tripStatus(record.trip, today) === "Ongoing" ? today : record.trip.startDate;
    return {
      ...eventForm({ type: "flight", startAt, startTimeZone: zoneOnTrip(record, startAt) }, money),
      zoneIsGuessed: true,
    };
  });
  return initial;
}

export function EventEditor({ record, event }: { record: TripRecord; event?: TripEvent }) {
  const app = useApp();
  const { trip } = record;
  const initial = useInitialForm(record, event);
  const editor = useEditor(EventForm, () => initial);
  useTicketFill(editor, { record, event, initial });
  const markSaved = useLeaveGuard(editor.hasEdits);
  const parent = event ? routes.event(trip.id, event.id) : routes.trip(trip.id);
  const times = formTimes(editor.values);
  const costChanges = !dequal(moneyOf(initial.cost), moneyOf(editor.values.cost));
  const now = useNow();
  const alertOffset = useLibrary(({ settings }) => settings.defaultOffsetMinutes);
  const [withAlert, setWithAlert] = useState(true);
  const offersAlert =
    !event && times && hasTime(times.startAt) && startInstant(times) - alertOffset * MINUTE_MS > now;

  async function save(form: EventForm) {
    const details = eventDetails(form);
    if (event) {
      const notice = await updateEvent(app, event, changedFields(eventDetails(initial), details));
      if (notice) void showMessage("Saved, but check your alerts", notice);
    } else {
      await createEvent(app, trip.id, details, { withAlert });
    }
    markSaved();
    goBack(parent);
  }

  return (
    <Page
      title={event ? "Edit event" : "New event"}
      parent={parent}
      footer={<Button grow label="Save" busy={editor.isSaving} onPress={() => editor.submit(save)} />}
    >
      <MainEventFields editor={editor} near={trip.startDate} zoneAt={(wall) => zoneOnTrip(record, wall)} />
      {times && isOutsideTrip(times, trip) && <OutsideTripWarning trip={trip} />}
      {offersAlert && (
        <RowGroup>
          <SwitchRow
            icon={Bell}
            title={`Alert ${describeOffset(alertOffset).toLowerCase()}`}
            value={withAlert}
            onChange={setWithAlert}
          />
        </RowGroup>
      )}
      <TicketsField record={record} {...editor.field("ticketIds")} />
      <MoreEventFields
        editor={editor}
        costNote={event?.settled && costChanges && <UnsettledWarning settled={event.settled} />}
      />
    </Page>
  );
}
