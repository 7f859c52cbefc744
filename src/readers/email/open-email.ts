import PostalMime from "postal-mime";
import { Refusal, reasonOf } from "../../domain/refusal";
import { dateOf, type IsoDate, isIsoDate } from "../../domain/time/dates";
import { htmlText } from "../html/html-text";
import { type HtmlDocument, parseHtml } from "../html/parse-html";
import type { NamedFile } from "../layer";

export interface OpenedEmail {
  sentOn?: IsoDate;
  page?: HtmlDocument;
  /** Sender, subject and body: first as it is shown, then with its plain alternative if it has one. */
  texts: string[];
  attachments: NamedFile[];
}

const [LINE_FEED, CARRIAGE_RETURN] = [0x0a, 0x0d];

export async function openEmail(bytes: Uint8Array): Promise<OpenedEmail> {
  // Saved by an old Mac program, its lines end in carriage returns alone.
  const message = bytes.includes(LINE_FEED)
    ? bytes
    : bytes.map((byte) => (byte === CARRIAGE_RETURN ? LINE_FEED : byte));
  const email = await PostalMime.parse(message).catch((cause) => {
    throw new Refusal("This e-mail cannot be read", reasonOf(cause), { cause });
  });
  const { subject = "", from, date = "" } = email;
  const page = email.html ? parseHtml(email.html) : undefined;
  const [shown = "", ...others] = [page ? htmlText(page) : "", email.text?.trim() ?? ""].filter(Boolean);
  const sender = from?.name || from?.address;
  const heading = [sender && `From: ${sender}`, subject && `Subject: ${subject}`].filter(Boolean).join("\n");
  return {
    sentOn: isIsoDate(dateOf(date)) ? dateOf(date) : undefined,
    page,
    texts: [shown, ...others].map((body) => `${heading}\n\n${body}`.trim()),
    attachments: email.attachments.flatMap(({ filename, content }) =>
      typeof content === "string" ? [] : { name: filename || "Attachment", bytes: new Uint8Array(content) },
    ),
  };
}
