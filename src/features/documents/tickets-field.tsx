import Files from "lucide-react-native/icons/files";
import Paperclip from "lucide-react-native/icons/paperclip";
import { describeDocument } from "../../domain/documents/describe-document";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import { RowGroup, Section } from "../../ui/card";
import { CheckRow, Row } from "../../ui/row";
import { useApp } from "../shell/app-context";
import { attachFlow } from "./attach-flow";
import { chooseSeveral, ROWS_THAT_FIT, type Tick, tickOf } from "./choose-several";
import { Thumbnail } from "./thumbnail";

interface TicketsFieldProps {
  record: TripRecord;
  value: string[];
  onChange(ticketIds: string[]): void;
}

const DocumentRow = ({ item, ...tick }: Tick & { item: Attachment }) => (
  <CheckRow
    {...tick}
    title={item.fileName}
    subtitle={describeDocument(item)}
    leading={<Thumbnail attachment={item} />}
  />
);

/** Chooses an event's tickets among the trip's documents. A new one joins the trip at once, so it is never lost. */
export function TicketsField({ record, value, onChange }: TicketsFieldProps) {
  const app = useApp();
  const otherUses = [record.trip.coverAttachmentId, ...record.expenses.map(({ receiptId }) => receiptId)];
  const offered = record.attachments.filter(({ id }) => value.includes(id) || !otherUses.includes(id));
  const isLong = offered.length > ROWS_THAT_FIT;
  const shown = isLong ? offered.filter(({ id }) => value.includes(id)) : offered;

  async function choose() {
    const chosen = await chooseSeveral("Tickets", {
      items: offered,
      initial: value,
      doneLabel: "Done",
      ItemRow: DocumentRow,
    });
    if (chosen) onChange(chosen);
  }

  async function add() {
    const attached = await attachFlow(app, { holderId: record.trip.id }, { title: "Add ticket" });
    if (attached.length > 0) onChange([...value, ...attached.map(({ id }) => id)]);
  }

  return (
    <Section title="Tickets">
      <RowGroup>
        {shown.map((item) => (
          <DocumentRow key={item.id} item={item} {...tickOf(item.id, value, onChange)} />
        ))}
        {isLong && <Row title={`Choose from ${offered.length} documents`} icon={Files} onPress={choose} />}
        <Row title="Add ticket" icon={Paperclip} color="accent" mark={null} onPress={add} />
      </RowGroup>
    </Section>
  );
}
