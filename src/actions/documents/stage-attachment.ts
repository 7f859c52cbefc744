import { sniffFile } from "../../domain/documents/file-type";
import { checkFileSize } from "../../domain/documents/limits";
import { hostOf, type NewLink, parseLink } from "../../domain/documents/link";
import { newId } from "../../domain/ids";
import type { Attachment } from "../../domain/records/attachment";
import { MAX_LINE_LENGTH } from "../../domain/records/fields";
import { Refusal, reasonOf } from "../../domain/refusal";
import { stopIfCancelled } from "../../domain/task";
import { isoInstant } from "../../domain/time/dates";
import { EngineUnavailable } from "../../ports/document-engine";
import { readAll } from "../../ports/file-store";
import type { IncomingFile } from "../../ports/pickers";
import type { Staging } from "../../store/store";
import { refuseUnsaved } from "../../store/unsaved";
import type { Needs } from "../app-context";
import { type ExamineOptions, LockedPdf } from "./examination";
import { examine } from "./examine";
import { labelCodes } from "./label-codes";

export type NewDocument = IncomingFile | NewLink;
export type Attacher = Needs<"store" | "files" | "engine" | "device" | "clock">;

export interface AttachOptions extends Omit<ExamineOptions, "askPassword"> {
  /** Resolves to nothing when the traveler gives up, and the PDF is then refused. */
  askPassword?(attempt: { fileName: string; wasWrong: boolean }): Promise<string | undefined>;
}

// A 12-megapixel photo keeps every pixel, and the canvas stays within Safari's limit.
const CONVERTED_PHOTO_SIDE = 4096;

async function accept({ engine }: Attacher, file: IncomingFile) {
  checkFileSize(file.size);
  const bytes = await readAll(file).catch((error: unknown) => {
    throw new Refusal("Could not read file", reasonOf(error));
  });
  const type = sniffFile(file.name, bytes);
  const name = file.name.trim() || `Document.${type.extension}`;
  if (type.extension !== "heic") return { ...type, name, bytes };
  // Few devices can show HEIC, and an export must open on all of them.
  const jpeg = await engine.toJpeg(bytes, CONVERTED_PHOTO_SIDE).catch(() => {
    throw new Refusal(
      "This HEIC photo can't be converted here",
      "Save it as a JPEG, or take a screenshot of it.",
    );
  });
  return { ...sniffFile("", jpeg), name: name.replace(/\.hei[cf]$/i, ".jpg"), bytes: jpeg };
}

async function stageFile(app: Attacher, staging: Staging, file: IncomingFile, options: AttachOptions) {
  const { kind, mimeType, extension, name, bytes } = await accept(app, file);
  const localPath = await staging.add(extension, bytes);
  const examined = await examine(app, kind, bytes, {
    ...options,
    askPassword: async ({ wasWrong }) => options.askPassword?.({ fileName: name, wasWrong }),
  }).catch((error: unknown) => {
    // The file is kept unprepared, which the next launch or its first opening makes good.
    if (error instanceof EngineUnavailable) return undefined;
    throw error;
  });
  stopIfCancelled(options);
  if (examined?.failure instanceof LockedPdf) throw examined.failure;
  await examined?.save(localPath);
  return {
    kind,
    mimeType,
    localPath,
    fileName: name,
    sizeBytes: bytes.length,
    ...(examined && { prepared: true, tickets: labelCodes(examined.prepared.codes) }),
    ...(examined?.prepared.problem && { unreadable: true }),
    ...(examined?.password && { password: examined.password }),
  };
}

function describeLink(link: NewLink) {
  const url = parseLink(link.url);
  return {
    kind: "url",
    mimeType: "text/uri-list",
    url,
    fileName: link.name?.trim() || (hostOf(url) ?? url),
  } as const;
}

/**
 * Checks a file or link, copies it in and prepares it for showing. The caller puts the attachment in its
 * holder with `staging.commit`; without that, nothing of it stays. Rejects with a Refusal or Cancelled.
 */
export async function stageAttachment(
  app: Attacher,
  staging: Staging,
  holderId: string,
  document: NewDocument,
  options: AttachOptions = {},
): Promise<Attachment> {
  const contents =
    "url" in document
      ? describeLink(document)
      : await stageFile(app, staging, document, options).catch(refuseUnsaved);
  return {
    ...contents,
    id: newId(),
    tripId: holderId,
    fileName: contents.fileName.slice(0, MAX_LINE_LENGTH),
    addedAt: isoInstant(app.clock.now()),
  };
}
