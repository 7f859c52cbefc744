import Camera from "lucide-react-native/icons/camera";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import X from "lucide-react-native/icons/x";
import type { ReceiptChange } from "../../actions/costs/save-expense";
import { formatSize } from "../../domain/documents/limits";
import type { Attachment } from "../../domain/records/attachment";
import { IconButton } from "../../ui/button";
import { Row } from "../../ui/row";
import { pickDocuments } from "../documents/pick-documents";
import { Thumbnail } from "../documents/thumbnail";
import { useApp } from "../shell/app-context";

interface ReceiptFieldProps {
  stored?: Attachment;
  change?: ReceiptChange;
  onChange(change: ReceiptChange | undefined): void;
}

export function ReceiptField({ stored, change, onChange }: ReceiptFieldProps) {
  const app = useApp();
  async function pick() {
    const [picked] = await pickDocuments(app, { title: "Add receipt", several: false, links: false });
    if (picked && "read" in picked) onChange(picked);
  }
  const remove = (
    <IconButton icon={X} color="muted" label="Remove receipt" onPress={() => onChange(stored && "none")} />
  );
  if (change && change !== "none") {
    return (
      <Row
        icon={ReceiptText}
        title={change.name}
        subtitle={`Receipt · ${formatSize(change.size)}`}
        action={remove}
      />
    );
  }
  if (stored && !change) {
    return (
      <Row
        leading={<Thumbnail attachment={stored} />}
        title={stored.fileName}
        subtitle="Receipt"
        action={remove}
      />
    );
  }
  return <Row icon={Camera} title="Add receipt" color="accent" mark={null} onPress={pick} />;
}
