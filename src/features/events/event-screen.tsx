import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import Trash from "lucide-react-native/icons/trash";
import { addToCalendar } from "../../actions/calendar/add-to-calendar";
import { deleteEvent } from "../../actions/events/delete-event";
import { isOutsideTrip } from "../../domain/events/whereabouts";
import { routes } from "../../domain/routes";
import { mainTicketId } from "../../domain/tickets/ticket";
import { Button, IconButton } from "../../ui/button";
import { Card, Section } from "../../ui/card";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { confirmDelete, showMenu } from "../../ui/sheets/dialogs";
import { Text } from "../../ui/text";
import { EventAlerts } from "../alerts/event-alerts";
import { showToDriver } from "../gate/show-to-driver";
import { useApp } from "../shell/app-context";
import type { EventProps } from "../trips/route-trip";
import { shortTitle } from "./event-card";
import { EventSummary } from "./event-summary";
import { EventTickets } from "./event-tickets";
import { OutsideTripWarning } from "./outside-trip-warning";

export function EventScreen({ record, event }: EventProps) {
  const app = useApp();
  const parent = routes.trip(event.tripId);
  const ticketId = mainTicketId(record, event);

  async function deleteAfterAsking() {
    const message = "Its alerts are cancelled. Its tickets stay among the trip's documents.";
    if (!(await confirmDelete(event.title, message))) return;
    goBack(parent);
    await deleteEvent(app, event);
  }

  const openMenu = () =>
    showMenu(event.title, [
      { label: "Add to calendar", icon: CalendarPlus, run: () => addToCalendar(app, record, event) },
      { label: "Delete", icon: Trash, destructive: true, run: deleteAfterAsking },
    ]);

  return (
    <Page
      title={shortTitle(event)}
      parent={parent}
      actions={<IconButton icon={Ellipsis} label="Event actions" onPress={openMenu} />}
      footer={
        <>
          <Button
            grow={!ticketId}
            kind="secondary"
            icon={Pencil}
            label="Edit"
            onPress={() => router.navigate(routes.editEvent(event.tripId, event.id))}
          />
          {ticketId ? (
            <Button
              grow
              icon={QrCode}
              label="Show ticket"
              onPress={() => router.navigate(routes.ticket(event.tripId, ticketId, event.id))}
            />
          ) : null}
        </>
      }
    >
      {isOutsideTrip(event, record.trip) && <OutsideTripWarning trip={record.trip} />}
      <EventSummary event={event} />
      <Button
        kind="secondary"
        icon={CarTaxiFront}
        label="Show to driver"
        onPress={() => showToDriver(event)}
      />
      <EventTickets record={record} event={event} />
      <EventAlerts record={record} event={event} />
      {event.notes ? (
        <Section title="Notes">
          <Card>
            <Text selectable>{event.notes}</Text>
          </Card>
        </Section>
      ) : null}
    </Page>
  );
}
