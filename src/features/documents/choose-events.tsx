import { categoryOf } from "../../domain/events/category";
import { inTimeOrder } from "../../domain/events/span";
import type { TripEvent } from "../../domain/records/event";
import { EventIcon } from "../../ui/event-icon";
import { CheckRow } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { chooseSeveral, type Tick } from "./choose-several";

function EventRow({ item: event, ...tick }: Tick & { item: TripEvent }) {
  const format = useFormat();
  return (
    <CheckRow
      {...tick}
      title={event.title}
      subtitle={format.dayAndTime(event.startAt)}
      leading={<EventIcon category={categoryOf(event)} />}
    />
  );
}

/** Asks which events a document is the ticket for. */
export const chooseEvents = (events: TripEvent[], attachmentId: string): Promise<string[] | undefined> =>
  chooseSeveral("Link to events", {
    items: inTimeOrder(events),
    initial: events.filter(({ ticketIds }) => ticketIds.includes(attachmentId)).map(({ id }) => id),
    doneLabel: "Save",
    ItemRow: EventRow,
  });
