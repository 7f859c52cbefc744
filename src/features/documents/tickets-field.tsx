import Paperclip from "lucide-react-native/icons/paperclip";
import { describeDocument } from "../../domain/documents/describe-document";
import type { TripRecord } from "../../domain/records/library";
import { RowGroup, Section } from "../../ui/card";
import { CheckRow, Row } from "../../ui/row";
import { useApp } from "../shell/app-context";
import { attachFlow } from "./attach-flow";
import { Thumbnail } from "./thumbnail";

interface TicketsFieldProps {
  record: TripRecord;
  value: string[];
  onChange(ticketIds: string[]): void;
}

/** Chooses an event's tickets among the trip's documents. A new one joins the trip at once, so it is never lost. */
export function TicketsField({ record, value, onChange }: TicketsFieldProps) {
  const app = useApp();
  const otherUses = [record.trip.coverAttachmentId, ...record.expenses.map(({ receiptId }) => receiptId)];
  const offered = record.attachments.filter(({ id }) => value.includes(id) || !otherUses.includes(id));

  async function add() {
    const attached = await attachFlow(app, { holderId: record.trip.id }, { title: "Add ticket" });
    if (attached.length > 0) onChange([...value, ...attached.map(({ id }) => id)]);
  }

  return (
    <Section title="Tickets">
      <RowGroup>
        {offered.map((attachment) => (
          <CheckRow
            key={attachment.id}
            title={attachment.fileName}
            subtitle={describeDocument(attachment)}
            leading={<Thumbnail attachment={attachment} />}
            value={value.includes(attachment.id)}
            onChange={(isOn) =>
              onChange(isOn ? [...value, attachment.id] : value.filter((id) => id !== attachment.id))
            }
          />
        ))}
        <Row title="Add ticket" icon={Paperclip} color="accent" mark={null} onPress={add} />
      </RowGroup>
    </Section>
  );
}
