import { Stack, useFocusEffect } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileText from "lucide-react-native/icons/file-text";
import QrCode from "lucide-react-native/icons/qr-code";
import Share from "lucide-react-native/icons/share";
import UserPen from "lucide-react-native/icons/user-pen";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { keepScreenBright } from "../../actions/gate/bright-screen";
import { captionOf } from "../../domain/tickets/deck";
import type { Ticket } from "../../domain/tickets/ticket";
import { Button, IconButton } from "../../ui/button";
import { Inline } from "../../ui/layout";
import { Page } from "../../ui/page";
import { attempt } from "../../ui/sheets/dialogs";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { shareFlow } from "../documents/share-flow";
import { useApp } from "../shell/app-context";
import { Missing } from "../shell/missing";
import { ArrowKeys } from "./arrow-keys";
import { editBearer } from "./bearer-sheet";
import { RotateButton } from "./rotation";
import { type Step, Swiper } from "./swiper";
import { TicketFace } from "./ticket-face";

interface TicketViewerProps {
  deck: Ticket[];
  /** The document that it opens on. */
  attachmentId: string;
  /** Where Back goes when the viewer was opened directly. */
  parent: string;
}

// From iOS 26 a swipe anywhere would go back, and not to the previous ticket.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const openingOn = (attachmentId: string, key?: string) => ({ attachmentId, key, showsOriginal: false });

/** A whole screen, bright and awake for as long as it is the one in front. */
export function TicketViewer({ deck, attachmentId, parent }: TicketViewerProps) {
  const app = useApp();
  const [place, setPlace] = useState(openingOn(attachmentId));
  const [isTurned, setTurned] = useState(false);
  // A document's key changes when its codes are found, as after an import.
  const ticket =
    deck.find(({ key }) => key === place.key) ??
    deck.find(({ attachment }) => attachment.id === place.attachmentId);
  const isShowing = ticket !== undefined;
  useFocusEffect(useCallback(() => (isShowing ? keepScreenBright(app) : undefined), [app, isShowing]));
  if (!ticket) return <Missing what="document" />;

  const { attachment, event, label } = ticket;
  const { showsOriginal } = place;
  const neighbour = (step: Step) => deck[deck.indexOf(ticket) + step];
  const canStep = (step: Step) => neighbour(step) !== undefined;
  const originalName = attachment.kind === "pass" ? "Pass details" : "Original";

  function step(by: Step) {
    const next = neighbour(by);
    if (next) setPlace(openingOn(next.attachment.id, next.key));
  }

  return (
    <ArrowKeys onStep={step} refocusOn={ticket.key}>
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      <Page
        title={event?.title ?? attachment.fileName}
        parent={parent}
        scroll={false}
        actions={
          <>
            {label && (
              <IconButton icon={UserPen} label="Edit name and seat" onPress={() => editBearer(ticket)} />
            )}
            <IconButton
              icon={Share}
              label="Share"
              onPress={() => attempt(() => shareFlow(app, attachment))}
            />
          </>
        }
        footer={
          <>
            {deck.length > 1 && (
              <Inline spread style={styles.stepper}>
                <IconButton
                  icon={ChevronLeft}
                  label="Previous ticket"
                  disabled={!canStep(-1)}
                  onPress={() => step(-1)}
                />
                <Text strong align="center" numberOfLines={2} aria-live="polite">
                  {captionOf(deck, ticket)}
                </Text>
                <IconButton
                  icon={ChevronRight}
                  label="Next ticket"
                  disabled={!canStep(1)}
                  onPress={() => step(1)}
                />
              </Inline>
            )}
            {label && (
              <Button
                grow
                kind="secondary"
                icon={showsOriginal ? QrCode : FileText}
                label={showsOriginal ? "Code" : originalName}
                onPress={() => setPlace({ ...place, showsOriginal: !showsOriginal })}
              />
            )}
            <RotateButton
              disabled={["url", "office", "zip"].includes(attachment.kind)}
              onPress={() => setTurned(!isTurned)}
            />
          </>
        }
      >
        <Swiper canStep={canStep} onStep={step}>
          <TicketFace
            ticket={ticket}
            showsOriginal={showsOriginal}
            isTurned={isTurned}
            onShow={(id) => setPlace(openingOn(id))}
          />
        </Swiper>
      </Page>
    </ArrowKeys>
  );
}

const styles = StyleSheet.create({
  stepper: { width: "100%", marginTop: -space.sm, marginBottom: -space.xs },
});
