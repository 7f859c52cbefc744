import type { Vault } from "../records/library";
import type { PersonalDocument } from "../records/personal-document";
import { searchable } from "../search/matching";
import { type FileWords, MAX_HITS_OF_A_KIND } from "../search/search-trips";
import { KIND_NAMES, scansOf } from "./documents";

export interface VaultHit {
  kind: "personal";
  id: string;
  document: PersonalDocument;
  words: string;
  scanPaths: string[];
}

export const vaultCandidates = (vault: Vault): VaultHit[] =>
  vault.documents.map((document) => {
    const { id, kind, title, holder, number, note } = document;
    const scans = scansOf(vault, document);
    const unspacedNumber = searchable(number).replaceAll(" ", "");
    const fileNames = scans.map(({ fileName }) => fileName);
    return {
      kind: "personal",
      id,
      document,
      words: searchable(KIND_NAMES[kind], title, holder, number, unspacedNumber, note, ...fileNames),
      scanPaths: scans.flatMap(({ localPath }) => localPath ?? []),
    };
  });

export const searchVault = (candidates: VaultHit[], needles: string[], fileWords: FileWords): VaultHit[] =>
  candidates
    .filter(({ words, scanPaths }) =>
      needles.every(
        (needle) => words.includes(needle) || scanPaths.some((path) => fileWords.get(path)?.includes(needle)),
      ),
    )
    .slice(0, MAX_HITS_OF_A_KIND);
