import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { sendBackup, sendTrip } from "../../src/actions/backup/export";
import { importArchive, inspectArchive } from "../../src/actions/backup/import";
import { attachmentsIn, filesIn, mapAttachments } from "../../src/domain/backup/contents";
import { VAULT_ID } from "../../src/domain/records/library";
import { bytesSource } from "../../src/ports/file-store";
import { aFlight, anAttachment, aTrip, MADE } from "./records";
import { testApp } from "./test-app";

/** Passes for a PDF, and holds every byte value. */
export const pdfBytes = (label) => Uint8Array.from([...strToU8(`%PDF-1.7 ${label}\n`), ...Array(256).keys()]);

/** Stores records, with a file for each attachment that is not a link. */
export const fill = (
  app,
  { trips, vault = { documents: [], attachments: [] }, settings = {} },
  bytesOf = pdfBytes,
) =>
  app.store.stage(async (staging) => {
    for (const attachment of attachmentsIn({ trips, vault }).filter(({ url }) => !url)) {
      const bytes = bytesOf(attachment.id);
      Object.assign(attachment, { localPath: await staging.add("pdf", bytes), sizeBytes: bytes.length });
    }
    await staging.commit((library) => {
      library.trips.push(...trips);
      library.vault.documents.push(...vault.documents);
      library.vault.attachments.push(...vault.attachments);
      Object.assign(library.settings, settings);
    });
  });

export const attachTo = (app, tripId, id) =>
  app.store.stage(async (staging) => {
    const attachment = anAttachment({
      id,
      tripId,
      fileName: `${id}.pdf`,
      localPath: await staging.add("pdf", pdfBytes(id)),
    });
    await app.files.write(`${attachment.localPath.replace("files", "derived")}/page-0`, Uint8Array.of(9));
    await staging.commit(({ trips }) =>
      trips.find(({ trip }) => trip.id === tripId).attachments.push(attachment),
    );
  });

const okinawa = () =>
  aTrip({
    id: "okinawa",
    destination: "沖縄",
    note: "Reef shoes",
    isFavorite: true,
    coverAttachmentId: "second",
    budget: { amount: "1500", currency: "EUR" },
    events: [
      aFlight({
        id: "flight",
        ticketIds: ["russian", "first"],
        costAmount: "412.90",
        costCurrency: "USD",
        settled: { amount: "380.11", currency: "EUR", by: "charge" },
      }),
    ],
    attachments: [
      anAttachment({ id: "russian", fileName: "билет.pdf", password: "0412" }),
      anAttachment({
        id: "first",
        tickets: [{ codeKey: "k1", traveler: "Ngozi Okafor", legs: [{ from: "BER" }] }],
      }),
      anAttachment({ id: "second" }),
      anAttachment({ id: "receipt", fileName: "Soba receipt" }),
      anAttachment({
        id: "link",
        kind: "url",
        fileName: "Ferry",
        mimeType: "text/uri-list",
        url: "https://example.com/f",
      }),
    ],
    alerts: [
      {
        id: "alert",
        eventId: "flight",
        mode: "offset",
        offsetMinutes: 120,
        timeZone: "Europe/Berlin",
        fireAtUtc: "2027-05-10T08:45:00.000Z",
        state: "scheduled",
      },
    ],
    expenses: [
      {
        id: "soba",
        title: "Soba",
        amount: "980",
        currency: "JPY",
        date: "2027-05-11",
        category: "food",
        receiptId: "receipt",
        ...MADE,
      },
    ],
  });

/** An app with a record of every kind. */
export async function wellUsedApp(services = {}) {
  const app = await testApp(services);
  await fill(app, {
    trips: [
      okinawa(),
      aTrip({ id: "oslo", destination: "Tromsø", attachments: [anAttachment({ id: "bus" })] }),
    ],
    vault: {
      documents: [
        {
          id: "passport",
          kind: "passport",
          title: "Passport",
          number: "X9000123",
          scanIds: ["scan"],
          ...MADE,
        },
      ],
      attachments: [anAttachment({ id: "scan", tripId: VAULT_ID, fileName: "passport.pdf" })],
    },
    settings: { homeCurrency: "CHF", defaultOffsetMinutes: 45, lock: "app" },
  });
  return app;
}

export async function backupOf(app) {
  await sendBackup(app);
  return app.sharing.sent.files.at(-1).bytes;
}

export async function exportOf(app, tripId, withCosts = true) {
  await sendTrip(app, tripId, { withCosts });
  return app.sharing.sent.files.at(-1).bytes;
}

export const importInto = async (app, zip, choice = "skip", task = {}) =>
  importArchive(app, await inspectArchive(app, bytesSource(zip), task), choice, task);

export const manifestOf = (zip) => JSON.parse(strFromU8(unzipSync(zip)["manifest.json"]));

/** The archive after `change` has had its manifest and its other entries. */
export function edited(zip, change) {
  const { "manifest.json": _, ...entries } = unzipSync(zip);
  const manifest = manifestOf(zip);
  change(manifest, entries);
  return zipSync({ "manifest.json": strToU8(JSON.stringify(manifest)), ...entries });
}

/** What the traveler has, with each file's bytes where its path on this device would be. */
export function belongings({ store, files }) {
  const { trips, vault } = mapAttachments(store.library(), ({ localPath, ...attachment }) => ({
    ...attachment,
    content:
      localPath &&
      (files.entries.has(localPath) ? Buffer.from(files.entries.get(localPath)).toString("hex") : "lost"),
  }));
  return { trips, vault };
}

/** Stored files, apart from snapshots, that belong to no attachment. */
export function orphans({ store, files }) {
  const owned = filesIn(store.library()).map(({ localPath }) => localPath);
  return [...files.entries.keys()].filter(
    (path) =>
      !path.startsWith("snapshot/") &&
      !owned.some((own) => path.replace(/^derived/, "files").startsWith(own)),
  );
}
