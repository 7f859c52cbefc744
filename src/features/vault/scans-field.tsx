import Camera from "lucide-react-native/icons/camera";
import FilePlus from "lucide-react-native/icons/file-plus";
import X from "lucide-react-native/icons/x";
import { describeDocument } from "../../domain/documents/describe-document";
import { formatSize } from "../../domain/documents/limits";
import { newId } from "../../domain/ids";
import type { Attachment } from "../../domain/records/attachment";
import type { IncomingFile } from "../../ports/pickers";
import { IconButton } from "../../ui/button";
import { RowGroup, Section } from "../../ui/card";
import { Row, type RowProps } from "../../ui/row";
import { pickDocuments } from "../documents/pick-documents";
import { Thumbnail } from "../documents/thumbnail";
import { useApp } from "../shell/app-context";

/** One that is stored, or one that was picked and waits for Save. */
export type ScanEntry = Attachment | { id: string; file: IncomingFile };

export function ScanRow({ scan, ...row }: { scan: Attachment } & Pick<RowProps, "onPress" | "action">) {
  return (
    <Row
      {...row}
      leading={<Thumbnail attachment={scan} />}
      title={scan.fileName}
      subtitle={describeDocument(scan)}
    />
  );
}

export function ScansField({ value, onChange }: { value: ScanEntry[]; onChange(scans: ScanEntry[]): void }) {
  const app = useApp();

  async function add() {
    const picked = await pickDocuments(app, { title: "Add scan", links: false });
    const added = picked.flatMap((file) => ("read" in file ? { id: newId(), file } : []));
    onChange([...value, ...added]);
  }

  const remover = (entry: ScanEntry, name: string) => (
    <IconButton
      icon={X}
      color="muted"
      label={`Remove ${name}`}
      onPress={() => onChange(value.filter((other) => other !== entry))}
    />
  );

  return (
    <Section title="Scans">
      <RowGroup>
        {value.map((entry) =>
          "file" in entry ? (
            <Row
              key={entry.id}
              icon={FilePlus}
              title={entry.file.name}
              subtitle={formatSize(entry.file.size)}
              action={remover(entry, entry.file.name)}
            />
          ) : (
            <ScanRow key={entry.id} scan={entry} action={remover(entry, entry.fileName)} />
          ),
        )}
        <Row icon={Camera} title="Add scan" color="accent" mark={null} onPress={add} />
      </RowGroup>
    </Section>
  );
}
