import { type } from "arktype";
import { filled, formRules, tooLong } from "../form-rules";
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from "../records/fields";
import { PersonalDocument } from "../records/personal-document";
import { isIsoDate } from "../time/dates";
import { KIND_NAMES } from "./documents";

export const DocumentForm = type({
  kind: PersonalDocument.get("kind"),
  title: "string",
  holder: "string",
  number: "string",
  expiresOn: "string",
  note: "string",
}).narrow(
  formRules(({ title, holder, number, expiresOn, note }) => ({
    title: tooLong(title, MAX_LINE_LENGTH),
    holder: tooLong(holder, MAX_LINE_LENGTH),
    number: tooLong(number, MAX_LINE_LENGTH),
    expiresOn: expiresOn && !isIsoDate(expiresOn) && "Enter a date with its full year, such as 10 May 2031",
    note: tooLong(note, MAX_NOTE_LENGTH),
  })),
);
export type DocumentForm = typeof DocumentForm.infer;

export type DocumentDetails = Pick<PersonalDocument, keyof DocumentForm>;

export const documentForm = ({
  kind = "passport",
  ...details
}: Partial<DocumentDetails> = {}): DocumentForm => ({
  kind,
  // A name that was only the kind's follows a change of kind.
  title: details.title === KIND_NAMES[kind] ? "" : (details.title ?? ""),
  holder: details.holder ?? "",
  number: details.number ?? "",
  expiresOn: details.expiresOn ?? "",
  note: details.note ?? "",
});

export const documentDetails = (form: DocumentForm): DocumentDetails => ({
  kind: form.kind,
  title: filled(form.title) ?? KIND_NAMES[form.kind],
  holder: filled(form.holder),
  number: filled(form.number),
  expiresOn: filled(form.expiresOn),
  note: filled(form.note),
});
