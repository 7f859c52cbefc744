import { router } from "expo-router";
import Luggage from "lucide-react-native/icons/luggage";
import Receipt from "lucide-react-native/icons/receipt";
import { useEffect, useState } from "react";
import { readPreparedText } from "../../actions/documents/read-prepared";
import { categoryOf } from "../../domain/events/category";
import type { Attachment } from "../../domain/records/attachment";
import { routes } from "../../domain/routes";
import { snippetOf } from "../../domain/search/matching";
import type { Hit } from "../../domain/search/search-trips";
import { labelOf } from "../../domain/vault/documents";
import type { VaultHit } from "../../domain/vault/search-vault";
import { EventIcon } from "../../ui/event-icon";
import { Row } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { Thumbnail } from "../documents/thumbnail";
import { useApp } from "../shell/app-context";
import { KIND_LOOKS } from "../vault/kind-look";

const lines = (...texts: (string | undefined)[]) => texts.filter(Boolean).join("\n");
const opens = (route: string) => () => router.push(route);

function DocumentRow({
  attachment,
  where,
  needles,
}: {
  attachment: Attachment;
  where: string;
  needles: string[];
}) {
  const app = useApp();
  const [text, setText] = useState("");
  // Without its text the hit only lacks a snippet.
  useEffect(() => void readPreparedText(app, attachment).then(setText, () => {}), [app, attachment]);
  return (
    <Row
      leading={<Thumbnail attachment={attachment} />}
      title={attachment.fileName}
      subtitle={lines(where, snippetOf(text, needles))}
      onPress={opens(routes.ticket(attachment.tripId, attachment.id))}
    />
  );
}

export function HitRow({ hit, needles }: { hit: Hit | VaultHit; needles: string[] }) {
  const format = useFormat();
  if (hit.kind === "personal") {
    const { glyph } = KIND_LOOKS[hit.document.kind];
    return <Row icon={glyph} title={labelOf(hit.document)} onPress={opens(routes.myDocument(hit.id))} />;
  }
  const { trip } = hit;
  const where = (at: string) => `${trip.destination} · ${format.date(at)}`;
  switch (hit.kind) {
    case "trip":
      return (
        <Row
          icon={Luggage}
          title={trip.destination}
          subtitle={lines(
            format.dateRange(trip.startDate, trip.endDate),
            snippetOf(trip.note ?? "", needles),
          )}
          onPress={opens(routes.trip(trip.id))}
        />
      );
    case "event": {
      const { title, startAt, bookingRef, locationText, address, notes } = hit.event;
      const snippet = snippetOf(lines(bookingRef, locationText, address, notes), needles);
      return (
        <Row
          leading={<EventIcon category={categoryOf(hit.event)} size={22} />}
          title={title}
          subtitle={lines(where(startAt), snippet)}
          onPress={opens(routes.event(trip.id, hit.id))}
        />
      );
    }
    case "document":
      return <DocumentRow attachment={hit.attachment} where={where(trip.startDate)} needles={needles} />;
    case "expense":
      return (
        <Row
          icon={Receipt}
          title={hit.expense.title}
          subtitle={where(hit.expense.date)}
          onPress={opens(routes.tripCosts(trip.id))}
        />
      );
  }
}
