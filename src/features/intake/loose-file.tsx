import FileGlyph from "lucide-react-native/icons/file";
import TicketPlus from "lucide-react-native/icons/ticket-plus";
import { eventDetails, eventForm } from "../../domain/events/event-form";
import { zoneOnTrip } from "../../domain/events/whereabouts";
import type { TripPlan } from "../../domain/intake/plan";
import { type Entry, withEntriesChanged, withEventFor } from "../../domain/intake/review";
import { dateOf } from "../../domain/time/dates";
import { tripStatus } from "../../domain/trips/status";
import { RowGroup } from "../../ui/card";
import { CheckRow, Row } from "../../ui/row";
import { useSurroundings } from "../../ui/surroundings";
import { useLibrary } from "../shell/app-context";
import { editEventForm } from "./form-sheets";
import type { ChangeReview } from "./open-reviews";

/** A file without a booking, such as a screenshot of a sealed code. It can be kept with the trip, or given an event. */
export function LooseFile({ entry, plan, change }: { entry: Entry; plan: TripPlan; change: ChangeReview }) {
  const row = { icon: FileGlyph, title: entry.files[0]?.name ?? "" };
  const isStored = !entry.isRemoved && !entry.files.some((file) => plan.newFiles.includes(file));
  const { format, timeZone } = useSurroundings();
  const trips = useLibrary((library) => library.trips);
  const currency = useLibrary(({ settings }) => settings.homeCurrency);

  async function addEvent() {
    const blank = { type: "event", startAt: "", startTimeZone: timeZone } as const;
    const initial = {
      ...eventForm(blank, { currency, decimalMark: format.decimalMark() }),
      zoneIsGuessed: true,
    };
    const zoneAt = (wall: string) => {
      const around = trips.find(({ trip }) => tripStatus(trip, dateOf(wall)) === "Ongoing");
      return around ? zoneOnTrip(around, wall) : timeZone;
    };
    const form = await editEventForm(initial, [], zoneAt);
    if (form) change((review) => withEventFor(review, entry, eventDetails(form)));
  }

  return (
    <RowGroup>
      {isStored ? (
        <Row {...row} subtitle="Already among this trip's documents" />
      ) : (
        <CheckRow
          {...row}
          subtitle={
            plan.steps.length > 0 ? "No booking found. Attach it as a document" : "Attach it as a document"
          }
          value={!entry.isRemoved}
          onChange={(isOn) => change((review) => withEntriesChanged(review, [entry], { isRemoved: !isOn }))}
        />
      )}
      <Row icon={TicketPlus} title="Add an event for it" color="accent" mark={null} onPress={addEvent} />
    </RowGroup>
  );
}
