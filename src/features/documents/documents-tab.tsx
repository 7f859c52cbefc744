import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Files from "lucide-react-native/icons/files";
import Paperclip from "lucide-react-native/icons/paperclip";
import { View } from "react-native";
import { describeDocument, describeUse } from "../../domain/documents/describe-document";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import { Button, IconButton } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { ActionBar } from "../../ui/page";
import { Row } from "../../ui/row";
import { TabList, tabItem } from "../../ui/tab-list";
import { useBookingOffer } from "../intake/use-booking-offer";
import { useApp } from "../shell/app-context";
import { attachFlow } from "./attach-flow";
import { showDocumentMenu } from "./document-menu";
import { Thumbnail } from "./thumbnail";

const USUAL_ROW_HEIGHT = 90;

function DocumentRow({ record, attachment }: { record: TripRecord; attachment: Attachment }) {
  const app = useApp();
  const openMenu = () => void showDocumentMenu(app, record, attachment);
  return (
    <View style={tabItem}>
      <RowGroup>
        <Row
          title={attachment.fileName}
          subtitle={[describeDocument(attachment), describeUse(record, attachment)]
            .filter(Boolean)
            .join("\n")}
          leading={<Thumbnail attachment={attachment} />}
          onPress={() => router.navigate(routes.ticket(record.trip.id, attachment.id))}
          onLongPress={openMenu}
          action={
            <IconButton
              icon={Ellipsis}
              color="muted"
              label={`More for ${attachment.fileName}`}
              onPress={openMenu}
            />
          }
        />
      </RowGroup>
    </View>
  );
}

export function DocumentsTab({ record }: { record: TripRecord }) {
  const app = useApp();
  const { lookInto, offer } = useBookingOffer(record);
  return (
    <>
      {offer && <View style={tabItem}>{offer}</View>}
      <TabList
        data={record.attachments}
        extraData={record}
        keyExtractor={({ id }) => id}
        estimatedItemSize={USUAL_ROW_HEIGHT}
        renderItem={({ item }) => <DocumentRow record={record} attachment={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={Files}
            title="No documents yet"
            message="Attach tickets, passes, bookings or screenshots. They open without a connection."
          />
        }
      />
      <ActionBar>
        <Button
          grow
          icon={Paperclip}
          label="Attach"
          onPress={() => attachFlow(app, { holderId: record.trip.id }).then(lookInto)}
        />
      </ActionBar>
    </>
  );
}
