import type { PersonalDocument } from "../records/personal-document";
import { searchable } from "../search/matching";
import { KIND_NAMES } from "./documents";

/** What tells an old document's name from its successor's. */
const EDITION_WORD = /^(old|new|renewed|expired|previous|current|(19|20)\d\d)$/;

const wordsOf = (text?: string) => searchable(text).split(" ").filter(Boolean).sort();

/** The same for "OKAFOR, Adá" and "Ada Okafor". No looser, since a family's names are much alike. */
export const holderKey = ({ holder }: PersonalDocument): string => wordsOf(holder).join(" ");

function seriesOf(document: PersonalDocument): string {
  const { id, kind, title } = document;
  const kindWords = wordsOf(KIND_NAMES[kind]);
  const name = wordsOf(title).filter((word) => !EDITION_WORD.test(word) && !kindWords.includes(word));
  // Two that are just called "Visa" are more likely for two countries.
  if (name.length === 0 && (kind === "visa" || kind === "loyalty" || kind === "other")) return id;
  return JSON.stringify([kind, holderKey(document), name]);
}

/** Leaves out each that was renewed: another of its kind, holder and name expires later. */
export function currentDocuments(documents: readonly PersonalDocument[]): PersonalDocument[] {
  const latest = new Map<string, string>();
  for (const document of documents) {
    const { expiresOn = "" } = document;
    const series = seriesOf(document);
    if (expiresOn > (latest.get(series) ?? "")) latest.set(series, expiresOn);
  }
  return documents.filter(
    (document) => !document.expiresOn || document.expiresOn === latest.get(seriesOf(document)),
  );
}
