import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { pagePath, preparedPath, textPath, thumbnailPath } from "../../domain/documents/paths";
import type { Prepared } from "../../domain/documents/prepared";
import type { AttachmentKind } from "../../domain/records/attachment";
import { explanationOf } from "../../domain/refusal";
import { Cancelled } from "../../domain/task";
import type { IsoDate } from "../../domain/time/dates";
import { EngineUnavailable } from "../../ports/document-engine";
import { visibleText } from "../../readers/visible-text";
import { openWalletPasses } from "../../readers/wallet-pass/open-wallet-passes";
import { passFindings } from "../../readers/wallet-pass/pass-findings";
import type { Needs } from "../app-context";
import { deviceToday } from "../device-time";
import type { Examination, ExamineOptions } from "./examination";
import { examinePdf } from "./examine-pdf";
import { orderCodes, type PlacedCode } from "./label-codes";

type Examiner = Needs<"engine" | "device" | "clock" | "files">;

/** Large enough to be a trip's cover. */
const PICTURE_THUMBNAIL_SIDE = 1024;

async function examinePicture({ engine }: Examiner, bytes: Uint8Array): Promise<Examination> {
  const { size, codes } = await engine.scanImage(bytes);
  return {
    pages: [size],
    codes: codes.map((code) => ({ ...code, at: 0 })),
    thumbnail: await engine.toJpeg(bytes, PICTURE_THUMBNAIL_SIDE),
  };
}

async function examinePasses({ engine, device }: Examiner, bytes: Uint8Array): Promise<Examination> {
  const opened = await openWalletPasses(bytes, device.region().locale);
  const codes: PlacedCode[] = [];
  for (const [at, pass] of opened.entries()) {
    const { barcode, otherBarcodes } = pass;
    const readBeside = async (today: IsoDate) => passFindings(pass, today);
    // Any scanner for one two-dimensional format reads the others, but some read only linear codes.
    const linear = otherBarcodes.find(({ format }) => format === "code128");
    for (const code of [barcode, linear])
      if (code) codes.push({ ...code, at, readBeside, drawing: await engine.drawCode(code) });
  }
  const passes = opened.map(({ pass }) => pass);
  const lines = passes.flatMap(({ organization, description, fields }) => [
    organization,
    description,
    ...Object.values(fields)
      .flat()
      .map(({ label, value }) => (label ? `${label}: ${value}` : value)),
  ]);
  return { passes, codes, text: lines.join("\n") };
}

async function examineKind(
  app: Examiner,
  kind: AttachmentKind,
  bytes: Uint8Array,
  options: ExamineOptions,
): Promise<Examination> {
  switch (kind) {
    case "pdf":
      return examinePdf(app.engine, bytes, options);
    case "image":
      return examinePicture(app, bytes);
    case "pass":
      return examinePasses(app, bytes);
    case "office":
    case "zip":
    case "url":
      return {};
    default:
      return { text: await visibleText(kind, bytes) };
  }
}

interface Examined {
  prepared: Prepared;
  password?: string;
  /** Why `prepared` has a problem. */
  failure?: unknown;
  /** Writes all that was derived for the original at this path. */
  save(localPath: string): Promise<void>;
}

/** Does the heavy work on a file. One that cannot be read gives a `problem`, since it is kept all the same. */
export async function examine(
  app: Examiner,
  kind: AttachmentKind,
  bytes: Uint8Array,
  options: ExamineOptions,
): Promise<Examined> {
  let failure: unknown;
  const found = await examineKind(app, kind, bytes, options).catch((error: unknown): Examination => {
    if (error instanceof EngineUnavailable || error instanceof Cancelled) throw error;
    failure = error;
    return { problem: explanationOf(error) };
  });
  const { pages = [], passes = [], problem, text, thumbnail, pageImages = [], password } = found;
  const prepared = { pages, codes: await orderCodes(found.codes ?? [], deviceToday(app)), passes, problem };
  return {
    prepared,
    password,
    failure,
    async save(localPath) {
      for (const [page, image] of pageImages) await app.files.write(pagePath(localPath, page), image);
      if (thumbnail) await app.files.write(thumbnailPath(localPath), thumbnail);
      if (text) await app.files.write(textPath(localPath), utf8fromStringLoose(text));
      // Last, so that whoever finds it finds the rest.
      await app.files.write(preparedPath(localPath), utf8fromStringLoose(JSON.stringify(prepared)));
    },
  };
}
