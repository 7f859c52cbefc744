import { decodeText } from "../domain/decode-text";
import type { AttachmentKind } from "../domain/records/attachment";
import { calendarEntries, entriesText } from "./calendar/calendar-entries";
import { openEmail } from "./email/open-email";
import { htmlText } from "./html/html-text";
import { parseHtmlFile } from "./html/parse-html";

export type TextKind = Extract<AttachmentKind, "txt" | "email" | "html" | "calendar">;

/** What a file says, as plain text. Rejects with a Refusal when it is damaged or past a limit. */
export async function visibleText(kind: TextKind, bytes: Uint8Array): Promise<string> {
  switch (kind) {
    case "txt":
      return decodeText(bytes);
    case "email":
      return (await openEmail(bytes)).texts[0] ?? "";
    case "html":
      return htmlText(parseHtmlFile(bytes));
    case "calendar":
      return entriesText(calendarEntries(bytes));
  }
}
