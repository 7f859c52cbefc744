import { router } from "expo-router";
import Paperclip from "lucide-react-native/icons/paperclip";
import Smartphone from "lucide-react-native/icons/smartphone";
import { setTicketElsewhere } from "../../actions/gate/edit-tickets";
import { describeDocument } from "../../domain/documents/describe-document";
import { routes } from "../../domain/routes";
import { RowGroup, Section } from "../../ui/card";
import { Row, SwitchRow } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { attachFlow } from "../documents/attach-flow";
import { Thumbnail } from "../documents/thumbnail";
import { useBookingOffer } from "../intake/use-booking-offer";
import { useApp } from "../shell/app-context";
import type { EventProps } from "../trips/route-trip";

export function EventTickets({ record, event }: EventProps) {
  const app = useApp();
  const tickets = record.attachments.filter(({ id }) => event.ticketIds.includes(id));
  const { lookInto, offer } = useBookingOffer(record);
  const add = () =>
    attachFlow(app, { holderId: event.tripId, eventId: event.id }, { title: "Add ticket" }).then(lookInto);
  return (
    <Section title="Tickets">
      {offer}
      <RowGroup>
        {tickets.map((ticket) => (
          <Row
            key={ticket.id}
            title={ticket.fileName}
            subtitle={describeDocument(ticket)}
            leading={<Thumbnail attachment={ticket} />}
            onPress={() => router.navigate(routes.ticket(event.tripId, ticket.id, event.id))}
          />
        ))}
        <Row title="Add ticket" icon={Paperclip} color="accent" mark={null} onPress={add} />
        {(tickets.length === 0 || event.ticketElsewhere) && (
          <SwitchRow
            icon={Smartphone}
            title="Held in another app"
            value={event.ticketElsewhere ?? false}
            onChange={(isElsewhere) => attempt(() => setTicketElsewhere(app, event, isElsewhere))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
