import type { AppContext } from "../../actions/app-context";
import {
  type AttachOutcome,
  type AttachTarget,
  attachDocuments,
} from "../../actions/documents/attach-documents";
import { readPrepared } from "../../actions/documents/read-prepared";
import type { NewDocument } from "../../actions/documents/stage-attachment";
import { plural } from "../../domain/plural";
import type { Attachment } from "../../domain/records/attachment";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Column } from "../../ui/layout";
import { presentSheet } from "../../ui/sheets/present";
import { withProgress } from "../../ui/sheets/progress";
import { Text } from "../../ui/text";
import { toast } from "../../ui/toast";
import { askPassword } from "./ask-password";
import { type PickerOptions, pickDocuments } from "./pick-documents";

interface Trouble {
  name: string;
  tone: "danger" | "warning";
  title: string;
  detail?: string;
}

async function troublesOf(app: AppContext, { attached, refused }: AttachOutcome): Promise<Trouble[]> {
  const troubles = refused.map(
    ({ name, refusal }): Trouble => ({
      name,
      tone: "danger",
      title: refusal.message,
      detail: refusal.detail,
    }),
  );
  for (const attachment of attached) {
    const detail = (await readPrepared(app, attachment))?.problem;
    const title = "Kept, but it can't be shown here. You can still share it";
    if (detail) troubles.push({ name: attachment.fileName, tone: "warning", title, detail });
  }
  return troubles;
}

function summaryOf({ attached, refused }: AttachOutcome): string {
  if (attached.length === 0) return "Nothing was attached";
  if (refused.length > 0) return `${attached.length} of ${attached.length + refused.length} attached`;
  const codeCount = attached.flatMap(({ tickets = [] }) => tickets).length;
  return `${plural(attached.length, "document")} attached${codeCount > 0 ? `, with ${plural(codeCount, "code")}` : ""}`;
}

async function report(app: AppContext, outcome: AttachOutcome): Promise<void> {
  const troubles = await troublesOf(app, outcome);
  if (troubles.length === 0) {
    if (outcome.attached.length > 0) toast(summaryOf(outcome));
    return;
  }
  await presentSheet({ title: summaryOf(outcome) }, (close) => (
    <>
      {[...troubles.entries()].map(([position, { name, ...banner }]) => (
        <Column key={position} gap="xs">
          <Text strong numberOfLines={2}>
            {name}
          </Text>
          <Banner {...banner} />
        </Column>
      ))}
      <Button kind="secondary" label="OK" onPress={close} />
    </>
  ));
}

/** Attaches behind a progress sheet, asks for passwords, and says how each fared. Resolves to those attached. */
async function attachWithProgress(
  app: AppContext,
  target: AttachTarget,
  documents: NewDocument[],
): Promise<Attachment[]> {
  if (documents.length === 0) return [];
  const outcome = await withProgress("Attaching", (task) =>
    attachDocuments(app, target, documents, { ...task, askPassword }),
  );
  if (outcome) await report(app, outcome);
  return outcome?.attached ?? [];
}

/** From the picker to the saved attachments. */
export const attachFlow = async (app: AppContext, target: AttachTarget, picker?: PickerOptions) =>
  attachWithProgress(app, target, await pickDocuments(app, picker));
