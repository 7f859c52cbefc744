import { sumBy } from "es-toolkit/math/sumBy";
import { plural } from "../plural";
import type { Attachment } from "../records/attachment";
import type { Library, Vault } from "../records/library";
import { Settings } from "../records/settings";

/** The backend's address stays behind: an archive must not decide where itineraries are sent. */
export const CarriedSettings = Settings.pick("homeCurrency", "defaultOffsetMinutes", "lock").partial();
export type CarriedSettings = typeof CarriedSettings.infer;

/** What an export holds. Only a full backup has settings, or anything in its vault. */
export interface Contents extends Pick<Library, "trips" | "vault"> {
  settings?: CarriedSettings;
  exportedAt?: string;
}

export const NO_VAULT: Vault = { documents: [], attachments: [] };

export type FileAttachment = Attachment & { localPath: string };

export const attachmentsIn = ({ trips, vault }: Contents): Attachment[] =>
  [...trips, vault].flatMap(({ attachments }) => attachments);

export const filesIn = (contents: Contents): FileAttachment[] =>
  attachmentsIn(contents).filter((attachment): attachment is FileAttachment => !!attachment.localPath);

/** An attachment for which `change` gives nothing is left out. */
export function mapAttachments(
  contents: Contents,
  change: (attachment: Attachment) => Attachment | undefined,
): Contents {
  const changeIn = <Holder extends { attachments: Attachment[] }>(holder: Holder): Holder => ({
    ...holder,
    attachments: holder.attachments.flatMap((attachment) => change(attachment) ?? []),
  });
  return { ...contents, trips: contents.trips.map(changeIn), vault: changeIn(contents.vault) };
}

export const isEmpty = ({ trips, vault }: Contents): boolean =>
  trips.length + vault.documents.length + vault.attachments.length === 0;

/** "3 events, 2 documents, 1 alert": what the trips hold. */
export function tally({ trips }: Pick<Contents, "trips">): string {
  const nouns = { events: "event", attachments: "document", alerts: "alert", expenses: "expense" } as const;
  return (Object.keys(nouns) as (keyof typeof nouns)[])
    .flatMap((list) => {
      const count = sumBy(trips, (record) => record[list].length);
      return count > 0 ? plural(count, nouns[list]) : [];
    })
    .join(", ");
}
