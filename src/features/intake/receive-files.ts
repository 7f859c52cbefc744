import pLimit from "p-limit";
import type { AppContext } from "../../actions/app-context";
import { readSources } from "../../actions/intake/read-sources";
import { claimedExtension } from "../../domain/documents/file-type";
import { emptyReview, type Source, withSources } from "../../domain/intake/review";
import type { IncomingFile } from "../../ports/pickers";
import { attempt, showMessage } from "../../ui/sheets/dialogs";
import { withProgress } from "../../ui/sheets/progress";
import { toast } from "../../ui/toast";
import { importExport, isExport } from "../backup/import-flow";
import { askPassword } from "../documents/ask-password";
import { reviewChanger, showReview, useOpenReviews } from "./open-reviews";

const inTurn = pLimit(1);

const isRefused = ({ files, bookings }: Source) => files.length + bookings.length === 0;

async function receiveBookings(app: AppContext, files: IncomingFile[]): Promise<unknown> {
  const { frontId = "", byId } = useOpenReviews.getState();
  const sources = await withProgress("Reading", (task) =>
    readSources(app, files, { ...task, askPassword }, byId[frontId]?.sources),
  );
  if (!sources) return;
  if (sources.length === 0) return toast("Already in this review");
  if (sources.every(isRefused))
    return showMessage(
      "Nothing was imported",
      sources.map(({ name, problems }) => `${name}: ${problems.join(" ")}`).join("\n\n"),
    );
  // A lone zip without a booking was meant as an export, whose importer says what is wrong with it.
  const [only] = files.length === 1 && sources[0]?.bookings.length === 0 ? files : [];
  if (only && claimedExtension(only.name) === "zip" && !sources[0]?.files[1]) return importExport(app, only);

  if (useOpenReviews.getState().byId[frontId])
    reviewChanger(frontId)((review) => withSources(review, sources));
  else showReview(withSources(emptyReview(), sources));
}

/** Takes whatever was picked, shared, dropped or pasted: exports are restored, and the rest is reviewed. */
export const receiveFiles = (app: AppContext, files: IncomingFile[]): Promise<unknown> =>
  inTurn(() =>
    attempt(async () => {
      const bookings: IncomingFile[] = [];
      for (const file of files) {
        // A file that cannot be read is reported with the bookings.
        if (await isExport(file).catch(() => false)) await importExport(app, file);
        else bookings.push(file);
      }
      if (bookings.length > 0) await receiveBookings(app, bookings);
    }),
  );

export const receivePicked = (app: AppContext, pick: () => Promise<IncomingFile[]>): Promise<unknown> =>
  attempt(async () => receiveFiles(app, await pick()));
