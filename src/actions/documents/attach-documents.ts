import type { Attachment } from "../../domain/records/attachment";
import { requireEvent, requireHolder, requireTrip } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { progressOfPart } from "../../domain/task";
import { type Attacher, type AttachOptions, type NewDocument, stageAttachment } from "./stage-attachment";

export interface AttachTarget {
  /** A trip's id, or VAULT_ID. */
  holderId: string;
  /** The event whose tickets they become. */
  eventId?: string;
}

export interface AttachOutcome {
  attached: Attachment[];
  refused: { name: string; refusal: Refusal }[];
}

const attachOne = (
  app: Attacher,
  { holderId, eventId }: AttachTarget,
  document: NewDocument,
  options: AttachOptions,
) =>
  app.store.stage(async (staging) => {
    const attachment = await stageAttachment(app, staging, holderId, document, options);
    await staging.commit((library) => {
      requireHolder(library, holderId).attachments.push(attachment);
      if (eventId) requireEvent(requireTrip(library, holderId), eventId).ticketIds.push(attachment.id);
    });
    return attachment;
  });

/** Each is saved on its own, so a refusal or a cancellation leaves those before it attached. */
export async function attachDocuments(
  app: Attacher,
  target: AttachTarget,
  documents: NewDocument[],
  options: AttachOptions = {},
): Promise<AttachOutcome> {
  const outcome: AttachOutcome = { attached: [], refused: [] };
  for (const [index, document] of documents.entries()) {
    if (options.signal?.aborted) break;
    const name = "url" in document ? document.url : document.name;
    const onProgress = progressOfPart(options, index, documents.length, name);
    onProgress(0);
    try {
      outcome.attached.push(await attachOne(app, target, document, { ...options, onProgress }));
    } catch (error) {
      if (error instanceof Refusal) outcome.refused.push({ name, refusal: error });
    }
  }
  return outcome;
}
