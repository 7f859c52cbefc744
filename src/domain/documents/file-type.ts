import type { AttachmentKind } from "../records/attachment";
import { Refusal } from "../refusal";
import { ALLOWED_TYPES, type Extension, isAllowed, TYPES } from "./allowed-types";
import { typeOfBytes } from "./type-of-bytes";

export interface FileType {
  kind: Exclude<AttachmentKind, "url">;
  mimeType: string;
  /** The usual one for what the bytes are, whatever the name said. */
  extension: Extension;
}

const OTHER_SPELLINGS = new Map(
  Object.entries({ jpeg: "jpg", heif: "heic", htm: "html", text: "txt", json: "txt", jsonld: "txt" }),
);

// Whoever is sent such a file might run it, so no content makes it acceptable.
const PROGRAM = /^(exe|msi|dll|scr|bat|cmd|ps1|vbs|js|hta|lnk|sh|jar|apk|ipa|app|dmg)$/;
const PROGRAM_SIGNATURE = /^(MZ|.ELF)/;

/** What a name says the file is. Empty for a name such as "Booking 10.05.2027". */
export function claimedExtension(name: string): string {
  const written = /\.([a-z][a-z0-9]{0,7})$/.exec(name.trim().toLowerCase())?.[1] ?? "";
  return OTHER_SPELLINGS.get(written) ?? written;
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
