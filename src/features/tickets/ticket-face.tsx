import FileArchive from "lucide-react-native/icons/file-archive";
import FileText from "lucide-react-native/icons/file-text";
import { useCallback } from "react";
import { loadPrepared } from "../../actions/documents/load-prepared";
import { knownDrawing } from "../../actions/gate/code-drawings";
import type { Ticket } from "../../domain/tickets/ticket";
import { Busy } from "../../ui/empty-state";
import { useSurroundings } from "../../ui/surroundings";
import { useApp } from "../shell/app-context";
import { CodeFace } from "./code-face";
import { LinkView } from "./link-view";
import { PagesView } from "./pages-view";
import { PassDetails } from "./pass-details";
import { CannotShow, ShareInstead } from "./share-instead";
import { TextView } from "./text-view";
import { useLoaded } from "./use-loaded";

interface TicketFaceProps {
  ticket: Ticket;
  showsOriginal: boolean;
  isTurned: boolean;
}

function FileFace({ ticket, showsOriginal, isTurned }: TicketFaceProps) {
  const app = useApp();
  const { timeZone } = useSurroundings();
  const { attachment, label, event } = ticket;
  const zone = event?.startTimeZone ?? timeZone;
  const { value: prepared, error } = useLoaded(
    useCallback(() => loadPrepared(app, attachment), [app, attachment]),
  );
  const code = prepared?.codes.find(({ key }) => key === label?.codeKey);
  const at = code?.at ?? 0;
  // A pass waits for its header, which would otherwise push the code down as it arrived.
  const drawing = (attachment.kind !== "pass" && knownDrawing(ticket)) || code?.drawing;

  if (drawing && !showsOriginal)
    return (
      <CodeFace
        key={ticket.key}
        ticket={ticket}
        drawing={drawing}
        pass={prepared?.passes[at]}
        zone={zone}
        isTurned={isTurned}
      />
    );
  if (error || prepared?.problem)
    return <CannotShow attachment={attachment} cause={error ?? prepared?.problem} />;
  if (!prepared) return attachment.prepared ? null : <Busy label="Reading the file" />;
  if (attachment.kind === "pass") {
    // A bundle's passes without a code have no ticket of their own, so they are shown with the others' details.
    const passes = prepared.passes.filter(
      (_, index) => index === at || !prepared.codes.some((other) => other.at === index),
    );
    return <PassDetails key={ticket.key} passes={passes} zone={zone} isTurned={isTurned} />;
  }
  if (prepared.pages.length === 0)
    return <TextView key={ticket.key} attachment={attachment} isTurned={isTurned} />;
  return (
    <PagesView
      key={ticket.key}
      attachment={attachment}
      sizes={prepared.pages}
      firstPage={at}
      isTurned={isTurned}
    />
  );
}

export function TicketFace({ onShow, ...props }: TicketFaceProps & { onShow(attachmentId: string): void }) {
  const { attachment } = props.ticket;
  const { kind, url, fileName } = attachment;
  if (kind === "url" && url) return <LinkView ticket={props.ticket} url={url} onCopyAttached={onShow} />;
  if (kind !== "office" && kind !== "zip") return <FileFace {...props} />;
  return (
    <ShareInstead
      attachment={attachment}
      icon={kind === "zip" ? FileArchive : FileText}
      title={fileName}
      message="It is stored on this device, and opens in an app for its type."
    />
  );
}
