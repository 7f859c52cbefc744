import NotebookText from "lucide-react-native/icons/notebook-text";
import type { ViewProps } from "react-native";
import type { TripRecord } from "../../domain/records/library";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Column } from "../../ui/layout";
import { presentSheet } from "../../ui/sheets/present";
import { Tappable } from "../../ui/tappable";
import { Text } from "../../ui/text";
import { OfflineReadiness } from "../gate/offline-readiness";
import { ExpiryWarnings } from "../vault/expiry-warnings";

function TripNote({ note }: { note: string }) {
  return (
    <Tappable onPress={() => presentSheet({ title: "Note" }, () => <Text selectable>{note}</Text>)}>
      <Card style={{ flexDirection: "row" }}>
        <Icon glyph={NotebookText} color="muted" />
        <Text numberOfLines={3}>{note}</Text>
      </Card>
    </Tappable>
  );
}

/** What stands above a trip's timeline. */
export function TripNotices({ record, style }: { record: TripRecord } & Pick<ViewProps, "style">) {
  return (
    <Column gap="sm" style={style}>
      <ExpiryWarnings trip={record.trip} />
      <OfflineReadiness record={record} />
      {record.trip.note ? <TripNote note={record.trip.note} /> : null}
    </Column>
  );
}
