import { unzipSync } from "fflate";
import { decodeText } from "../decode-text";
import { type Extension, isAllowed, TYPES } from "./allowed-types";

const HEAD_BYTES = 4096;
const STRAY_CONTROL_CHARACTERS = 1;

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

/** `claimed` is the name's extension, which decides only where the bytes leave a choice. */
export function typeOfBytes(bytes: Uint8Array, claimed: string): Extension | undefined {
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
