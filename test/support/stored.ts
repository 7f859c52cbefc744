import { anAttachment } from "./records";

export const destinations = (app) => app.store.library().trips.map(({ trip }) => trip.destination);

/** Gives the first trip a file, and resolves to its path. */
export const attach = (app, beforeCommit = () => {}) =>
  app.store.stage(async (staging) => {
    const localPath = await staging.add("pdf", Uint8Array.of(1, 2, 3));
    beforeCommit();
    await staging.commit(({ trips }) => trips[0].attachments.push(anAttachment({ localPath })));
    return localPath;
  });
