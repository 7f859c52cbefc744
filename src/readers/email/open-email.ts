import PostalMime from "postal-mime";
import { Refusal, reasonOf } from "../../domain/refusal";
import { dateOf, type IsoDate, isIsoDate } from "../../domain/time/dates";
import { htmlText } from "../html/html-text";
import { type HtmlDocument, parseHtml } from "../html/parse-html";

export interface OpenedEmail {
  subject: string;
  sentOn?: IsoDate;
  page?: HtmlDocument;
  /** The text of its HTML, and its plain alternative, where it has them. */
  bodies: string[];
  /** Sender, subject and body, as they are shown. */
  text: string;
  attachments: { name?: string; bytes: Uint8Array }[];
}

export async function openEmail(bytes: Uint8Array): Promise<OpenedEmail> {
  const email = await PostalMime.parse(bytes).catch((cause) => {
    throw new Refusal("This e-mail cannot be read", reasonOf(cause), { cause });
  });
  const { subject = "", from, date = "" } = email;
  const page = email.html ? parseHtml(email.html) : undefined;
  const bodies = [page ? htmlText(page) : "", email.text?.trim() ?? ""].filter(Boolean);
  const sender = from?.name || from?.address;
  const heading = [sender && `From: ${sender}`, subject && `Subject: ${subject}`].filter(Boolean).join("\n");
  return {
    subject,
    sentOn: isIsoDate(dateOf(date)) ? dateOf(date) : undefined,
    page,
    bodies,
    text: `${heading}\n\n${bodies[0] ?? ""}`.trim(),
    attachments: email.attachments.flatMap(({ filename, content }) =>
      typeof content === "string" ? [] : { name: filename || undefined, bytes: new Uint8Array(content) },
    ),
  };
}
