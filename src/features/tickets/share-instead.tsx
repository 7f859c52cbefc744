import FileX from "lucide-react-native/icons/file-x";
import Share from "lucide-react-native/icons/share";
import { shareDocument } from "../../actions/documents/share-document";
import type { Attachment } from "../../domain/records/attachment";
import { explanationOf } from "../../domain/refusal";
import { Button } from "../../ui/button";

import type { Glyph } from "../../ui/icon";
import { attempt } from "../../ui/sheets/dialogs";
import { useApp } from "../shell/app-context";
import { Notice } from "./notice";

interface ShareInsteadProps {
  attachment: Attachment;
  icon: Glyph;
  title: string;
  message: string;
}

/** Stands in for a file that only another app can show. */
export function ShareInstead({ attachment, ...notice }: ShareInsteadProps) {
  const app = useApp();
  return (
    <Notice {...notice}>
      <Button
        icon={Share}
        label="Open in another app"
        onPress={() => attempt(() => shareDocument(app, attachment))}
      />
    </Notice>
  );
}

export function CannotShow({ attachment, cause }: { attachment: Attachment; cause: unknown }) {
  const message = explanationOf(cause);
  return (
    <ShareInstead attachment={attachment} icon={FileX} title="This file cannot be shown" message={message} />
  );
}
