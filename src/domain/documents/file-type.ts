import { unzipSync } from "fflate";
import { decodeText } from "../decode-text";
import type { AttachmentKind } from "../records/attachment";
import { Refusal } from "../refusal";

const OPEN_XML = "application/vnd.openxmlformats-officedocument";

const TYPES = {
  jpg: ["image", "image/jpeg"],
  png: ["image", "image/png"],
  pdf: ["pdf", "application/pdf"],
  txt: ["txt", "text/plain"],
  doc: ["office", "application/msword"],
  docx: ["office", `${OPEN_XML}.wordprocessingml.document`],
  xls: ["office", "application/vnd.ms-excel"],
  xlsx: ["office", `${OPEN_XML}.spreadsheetml.sheet`],
  ppt: ["office", "application/vnd.ms-powerpoint"],
  pptx: ["office", `${OPEN_XML}.presentationml.presentation`],
  zip: ["zip", "application/zip"],
  pkpass: ["pass", "application/vnd.apple.pkpass"],
  pkpasses: ["pass", "application/vnd.apple.pkpasses"],
  ics: ["calendar", "text/calendar"],
  eml: ["email", "message/rfc822"],
  html: ["html", "text/html"],
  webp: ["image", "image/webp"],
  heic: ["image", "image/heic"],
} as const satisfies Record<string, readonly [AttachmentKind, string]>;

type Extension = keyof typeof TYPES;

export interface FileType {
  kind: Exclude<AttachmentKind, "url">;
  mimeType: string;
  /** The usual one for what the bytes are, whatever the name said. */
  extension: Extension;
}

export const ALLOWED_TYPES = Object.keys(TYPES).join(", ").replace("jpg", "jpg, jpeg");

const OTHER_SPELLINGS = new Map(
  Object.entries({ jpeg: "jpg", heif: "heic", htm: "html", text: "txt", json: "txt", jsonld: "txt" }),
);

// Whoever is sent such a file might run it, so no content makes it acceptable.
const PROGRAM = /^(exe|msi|dll|scr|bat|cmd|ps1|vbs|js|hta|lnk|sh|jar|apk|ipa|app|dmg)$/;
const PROGRAM_SIGNATURE = /^(MZ|.ELF)/;

const HEAD_BYTES = 4096;
const STRAY_CONTROL_CHARACTERS = 1;

const isAllowed = (extension: string): extension is Extension => Object.keys(TYPES).includes(extension);

/** What a name says the file is. Empty for a name such as "Booking 10.05.2027". */
export function claimedExtension(name: string): string {
  const written = /\.([a-z][a-z0-9]{0,7})$/.exec(name.trim().toLowerCase())?.[1] ?? "";
  return OTHER_SPELLINGS.get(written) ?? written;
}

function entryNames(zip: Uint8Array): string[] {
  const names: string[] = [];
  try {
    unzipSync(zip, {
      filter({ name }) {
        names.push(name);
        return false;
      },
    });
  } catch {
    // A damaged archive is judged by its name.
  }
  return names.filter((name) => !name.endsWith("/") && !name.startsWith("__MACOSX/"));
}

function zipType(bytes: Uint8Array, claimed: string): Extension | undefined {
  const names = entryNames(bytes);
  if (names.includes("pass.json")) return "pkpass";
  if (names.length > 0 && names.every((name) => name.endsWith(".pkpass"))) return "pkpasses";
  if (names.includes("word/document.xml")) return "docx";
  if (names.includes("xl/workbook.xml")) return "xlsx";
  if (names.includes("ppt/presentation.xml")) return "pptx";
  if (isAllowed(claimed)) return /^(docx|xlsx|pptx|pkpass)/.test(claimed) ? claimed : "zip";
  // Many other formats are zips inside, such as .epub and .odt.
  return claimed === "" ? "zip" : undefined;
}

/** Older and password-protected Office files share their container with installers and Outlook messages. */
function compoundFileType(bytes: Uint8Array, claimed: string): Extension | undefined {
  if (isAllowed(claimed) && TYPES[claimed][0] === "office") return claimed;
  const [sectorShiftAt, directorySectorAt] = [30, 48];
  if (bytes.length < directorySectorAt + 4) return undefined;
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const start = (header.getUint32(directorySectorAt, true) + 1) * 2 ** header.getUint16(sectorShiftAt, true);
  const directory = decodeText(bytes.subarray(start, start + HEAD_BYTES), "utf-16le");
  if (directory.includes("WordDocument")) return "doc";
  if (directory.includes("Workbook")) return "xls";
  return directory.includes("PowerPoint Document") ? "ppt" : undefined;
}

function textType(text: string, claimed: string): Extension | undefined {
  // biome-ignore lint/suspicious/noControlCharactersInRegex: they are what tells binary data from text
  if ((text.match(/[\x00-\x08]/g)?.length ?? 0) > STRAY_CONTROL_CHARACTERS) return undefined;
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return "ics";
  if (claimed === "eml" || claimed === "html") return claimed;
  if (claimed === "doc" && text.startsWith("{\\rtf")) return "doc";
  const [headers = ""] = text.split(/\r?\n\r?\n/, 1);
  if (/^[\w-]+:/.test(headers) && /^(MIME-Version|Message-ID|Received):/im.test(headers)) return "eml";
  // A web page named as a PDF is a failed download, and must not pass for the ticket.
  if (/^\s*<(!doctype html|html)/i.test(text) && claimed !== "pdf") return "html";
  return claimed === "txt" || claimed === "" ? "txt" : undefined;
}

function typeOfBytes(bytes: Uint8Array, claimed: string): Extension | undefined {
  const head = bytes.subarray(0, HEAD_BYTES);
  const signature = String.fromCharCode(...head.subarray(0, 1024));
  if (signature.startsWith("\xff\xd8\xff")) return "jpg";
  if (signature.startsWith("\x89PNG\r\n")) return "png";
  if (/^RIFF.{4}WEBP/s.test(signature)) return "webp";
  if (/^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s.test(signature)) return "heic";
  if (signature.startsWith("PK\x03\x04") || signature.startsWith("PK\x05\x06"))
    return zipType(bytes, claimed);
  if (signature.startsWith("\xd0\xcf\x11\xe0")) return compoundFileType(bytes, claimed);
  // Some servers put stray output before a PDF's header, and readers accept it.
  if (signature.trimStart().startsWith("%PDF-") || (claimed === "pdf" && signature.includes("%PDF-")))
    return "pdf";
  return textType(decodeText(head), claimed);
}

function typeOf(extension: Extension): FileType {
  const [kind, mimeType] = TYPES[extension];
  return { kind, mimeType, extension };
}

/** Throws a Refusal, which lists the allowed types, for any other. */
export function sniffFile(name: string, bytes: Uint8Array): FileType {
  if (bytes.length === 0) throw new Refusal("This file is empty", "Download or save it again.");
  const claimed = claimedExtension(name);
  const extension = PROGRAM.test(claimed) ? undefined : typeOfBytes(bytes, claimed);
  if (!extension) {
    throw new Refusal(
      isAllowed(claimed)
        ? `This file is named .${claimed} but holds something else`
        : "This file type isn't allowed",
      `Allowed types: ${ALLOWED_TYPES}.`,
    );
  }
  return typeOf(extension);
}

/** In an export, a file damaged past recognition is taken at its name, so that it cannot bar all the others. */
export function sniffExportedFile(entryName: string, fileName: string, bytes: Uint8Array): FileType {
  // A renamed document's name says nothing of its type, and neither does an entry such as `files/7.bin`.
  const name = isAllowed(claimedExtension(entryName)) ? entryName : fileName;
  const claimed = claimedExtension(name);
  const mayBeDocument =
    bytes.length > 0 && !PROGRAM_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, 4)));
  return isAllowed(claimed) && mayBeDocument
    ? typeOf(typeOfBytes(bytes, claimed) ?? claimed)
    : sniffFile(name, bytes);
}

/** The name with an extension that says what the file is, so that other apps open it. */
export const withExtension = (name: string, extension: string): string =>
  claimedExtension(name) === claimedExtension(`.${extension}`) ? name : `${name}.${extension}`;
