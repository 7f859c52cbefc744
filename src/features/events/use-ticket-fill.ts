import { useEffect, useEffectEvent, useState } from "react";
import { readTickets } from "../../actions/events/read-tickets";
import type { EventForm } from "../../domain/events/event-form";
import { filledFrom } from "../../domain/events/fill-form";
import type { TripEvent } from "../../domain/records/event";
import type { TripRecord } from "../../domain/records/library";
import type { Editor } from "../../ui/fields/use-editor";
import { toast } from "../../ui/toast";
import { useApp } from "../shell/app-context";

interface Editing {
  record: TripRecord;
  event?: TripEvent;
  initial: EventForm;
}

/** Fills an editor's empty fields from each ticket that is attached or chosen in it. */
export function useTicketFill(editor: Editor<EventForm>, { record, event, initial }: Editing): void {
  const app = useApp();
  const [readIds] = useState(() => new Set(initial.ticketIds));
  const { ticketIds } = editor.values;

  const fill = useEffectEvent((bookings: EventForm[]) => {
    const changes = filledFrom(editor.values, bookings, event ? undefined : initial);
    if (Object.keys(changes).length === 0) return;
    editor.change(changes);
    toast("Filled in from the ticket. Check it before you save");
  });

  useEffect(() => {
    const unread = record.attachments.filter(({ id }) => ticketIds.includes(id) && !readIds.has(id));
    if (unread.length === 0) return;
    for (const { id } of unread) readIds.add(id);
    void readTickets(app, unread, { record, eventId: event?.id, money: initial.cost }).then((found) =>
      fill(found),
    );
  }, [app, record, event, initial, ticketIds, readIds]);
}
