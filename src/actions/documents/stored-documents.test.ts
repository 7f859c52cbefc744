import { expect, test, vi } from "vitest";
import { nodeEngine } from "../../../engine/node";
import { incomingFile } from "../../../test/support/fake-exchange";
import { anAttachment, anEvent, aTrip } from "../../../test/support/records";
import { restart, testApp } from "../../../test/support/test-app";
import { aCode, boardingPassCode, boardingPassPdf, longPdf } from "../../../test/support/tickets";
import { filesIn } from "../../domain/backup/contents";
import { removeAttachment } from "../../domain/documents/attachments";
import { codeKeyOf } from "../../domain/documents/code-key";
import { preparedPath } from "../../domain/documents/paths";
import { attachDocuments } from "./attach-documents";
import { deleteDocument, linkDocument, renameDocument } from "./edit-documents";
import { keepDocumentsPrepared } from "./keep-prepared";
import { loadPrepared, loadText } from "./load-prepared";
import { openPages } from "./open-pages";
import { derive } from "./prepare";
import { shareDocument } from "./share-document";

const engine = nodeEngine();
const recordOf = (app) => app.store.library().trips[0];

/** An app as an import leaves it: with the original, and nothing derived. `onRender` sees each page rendered. */
async function imported(bytes, fields = {}, onRender = () => {}) {
  const watched = {
    ...engine,
    async openPdf(...file) {
      const pdf = await engine.openPdf(...file);
      return pdf === "locked"
        ? pdf
        : { ...pdf, render: async (page) => (await onRender(page)) ?? pdf.render(page) };
    },
  };
  const trip = aTrip({ attachments: [anAttachment({ localPath: "files/import/0.pdf", ...fields })] });
  const app = await testApp({ trips: [trip], engine: watched });
  await app.files.write("files/import/0.pdf", bytes);
  return { app, attachment: trip.attachments[0] };
}

test("a code's key never changes, since exports hold it", () => {
  expect(codeKeyOf(aCode("qr", "foobar"))).toBe(`qr-${(0xbf9cf968).toString(36)}-uwe3gy`);
});

test("an imported locked PDF opens with its kept password, and keeps the traveler's label", async () => {
  const tickets = [{ codeKey: codeKeyOf(boardingPassCode()), traveler: "Mum", seat: "2A" }];
  const locked = await boardingPassPdf({ lock: { userPassword: "K7QX2M" } });
  const onRender = vi.fn();
  const { app, attachment } = await imported(locked, { password: "K7QX2M", tickets }, onRender);
  const [prepared] = await Promise.all([loadPrepared(app, attachment), loadPrepared(app, attachment)]);
  expect(prepared.codes).toMatchObject([{ key: tickets[0].codeKey }]);
  expect(recordOf(app).attachments).toMatchObject([{ prepared: true, tickets }]);
  expect(onRender).toHaveBeenCalledOnce();
});

test("damaged derived data is rebuilt", async () => {
  const { app, attachment } = await imported(Buffer.from("Tram 28"), { kind: "txt", prepared: true });
  await app.files.write(preparedPath(attachment.localPath), Buffer.from('{"pages":['));
  expect(await loadText(app, attachment)).toBe("Tram 28");
});

test("a rebuild that fails keeps the traveler's labels", async () => {
  const tickets = [{ codeKey: "aztec-1", traveler: "Mum" }];
  const { app, attachment } = await imported(await longPdf(1), { tickets }, () =>
    Promise.reject(new Error("Too slow")),
  );
  expect((await loadPrepared(app, attachment)).problem).toBe("Too slow.");
  expect(recordOf(app).attachments[0].tickets).toEqual(tickets);
});

test("a ticket that once took too long is read again when it is opened after a launch", async () => {
  const onRender = vi.fn().mockRejectedValueOnce(new Error("Too slow"));
  const first = await imported(await boardingPassPdf(), {}, onRender);
  expect((await loadPrepared(first.app, first.attachment)).problem).toBe("Too slow.");
  const app = await restart(first.app);
  expect(recordOf(app).attachments[0].unreadable).toBe(true);
  await loadPrepared(app, recordOf(app).attachments[0]);
  await vi.waitUntil(() => recordOf(app).attachments[0].tickets, 30_000);
  expect((await loadPrepared(app, recordOf(app).attachments[0])).codes).toHaveLength(1);
  expect(recordOf(app).attachments[0].unreadable).toBeUndefined();
});

test("of 200 pages scrolled past, only those that stay in view are rendered, and only once", async () => {
  const onRender = vi.fn();
  const { app, attachment } = await imported(await longPdf(200), {}, onRender);
  const pages = openPages(app, attachment);
  const views = Array.from({ length: 200 }, () => new AbortController());
  const paths = Promise.all(views.map(({ signal }, page) => pages.imagePath(page, signal)));
  for (const view of views.slice(0, 198)) view.abort();
  expect((await paths).filter(Boolean)).toEqual(await app.files.list("derived"));
  await pages.imagePath(199);
  await pages.close();
  expect(onRender.mock.calls).toEqual([[198], [199]]);
});

test.each([
  ["a page is rendered", (app, attachment) => openPages(app, attachment).imagePath(0)],
  ["it is prepared", loadPrepared],
])("deleting a document while %s leaves no file", async (_, work) => {
  const { app, attachment } = await imported(await longPdf(1), {}, () => deleteDocument(app, attachment));
  await work(app, attachment);
  expect([...app.files.entries.keys()]).toEqual([]);
});

test("the background job takes the next ticket first, and passes over a missing file", async () => {
  const starts = {
    past: "2026-11-02",
    later: "2027-05-12",
    missing: "2027-01-08",
    next: "2027-01-09",
    unlinked: undefined,
  };
  const ids = Object.keys(starts);
  const app = await testApp();
  for (const id of ids) if (id !== "missing") await app.files.write(`files/${id}`, Buffer.from(id));
  const stop = keepDocumentsPrepared(app);
  const trip = aTrip({
    events: ids.filter((id) => starts[id]).map((id) => anEvent({ startAt: starts[id], ticketIds: [id] })),
    attachments: ids.map((id) => anAttachment({ id, kind: "txt", localPath: `files/${id}` })),
  });
  await app.store.commit((library) => void library.trips.push(trip));
  await vi.waitUntil(() => recordOf(app).attachments.filter(({ prepared }) => prepared).length === 4, 30_000);
  stop();
  const inOrder = (await app.files.list("derived")).filter((path) => path.endsWith(".json"));
  expect(inOrder.slice(0, 2)).toEqual(["files/next", "files/later"].map(preparedPath));
});

async function restoredNotes(count) {
  const attachments = Array.from({ length: count }, (_, index) =>
    anAttachment({ kind: "txt", localPath: `files/${index}` }),
  );
  const app = await testApp({ trips: [aTrip({ attachments })] });
  for (const { localPath } of attachments) await app.files.write(localPath, Buffer.from("Tram 28"));
  return app;
}

async function prepareAll(app) {
  const stop = keepDocumentsPrepared(app);
  await vi.waitUntil(() => filesIn(app.store.library()).every(({ prepared }) => prepared), 30_000);
  stop();
}

test("the background job commits the first file at once, and the rest in ever larger batches", async () => {
  const app = await restoredNotes(100);
  const counts = [];
  app.store.subscribe(() => counts.push(recordOf(app).attachments.filter(({ prepared }) => prepared).length));
  await prepareAll(app);
  expect(counts).toEqual([1, 3, 7, 15, 31, 63, 100]);
});

test("files whose batch was never committed are not read again after a launch", async () => {
  const stopped = await restoredNotes(3);
  for (const attachment of recordOf(stopped).attachments) await derive(stopped, attachment);
  const app = await restart(stopped);
  const write = vi.spyOn(app.files, "write");
  await prepareAll(app);
  expect(write).not.toHaveBeenCalled();
});

test("a more urgent ticket that arrives during a batch does not wait for its end", async () => {
  const app = await restoredNotes(31);
  await app.files.write("files/urgent", Buffer.from("Gate 4"));
  const trip = aTrip({
    events: [anEvent({ startAt: "2027-01-08", ticketIds: ["urgent"] })],
    attachments: [anAttachment({ id: "urgent", kind: "txt", localPath: "files/urgent" })],
  });
  const { open } = app.files;
  app.files.open = async (path) => {
    if (path === "files/16") await app.store.commit(({ trips }) => trips.push(trip));
    return open(path);
  };
  await prepareAll(app);
  const inOrder = (await app.files.list("derived")).filter((path) => path.endsWith(".json"));
  expect(inOrder.slice(16, 18)).toEqual(["files/16", "files/urgent"].map(preparedPath));
});

test("a document is linked, renamed and shared as it came", async () => {
  const app = await testApp({
    trips: [aTrip({ id: "lisbon", events: ["a", "b", "c"].map((id) => anEvent({ id })) })],
  });
  const {
    attached: [notes],
  } = await attachDocuments(app, { holderId: "lisbon", eventId: "a" }, [incomingFile("n.txt", "Tram 28")]);
  await linkDocument(app, notes, ["b", "c"]);
  expect(recordOf(app).events.map(({ ticketIds }) => ticketIds)).toEqual([[], [notes.id], [notes.id]]);

  await expect(renameDocument(app, notes, "  ")).rejects.toThrow("Enter a name");
  await renameDocument(app, notes, " Getting around ");
  await shareDocument(app, recordOf(app).attachments[0]);
  expect(app.sharing.sent.files).toEqual([
    { name: "Getting around.txt", mimeType: "text/plain", bytes: new TextEncoder().encode("Tram 28") },
  ]);
});

test("removing an attachment leaves no mention of it, and the others alone", () => {
  const attachments = () => [anAttachment({ id: "gone" }), anAttachment({ id: "kept" })];
  const record = aTrip({
    coverAttachmentId: "gone",
    attachments: attachments(),
    events: [anEvent({ ticketIds: ["gone", "kept"] })],
    expenses: [{ receiptId: "gone" }, { receiptId: "kept" }],
  });
  const vault = { attachments: attachments(), documents: [{ scanIds: ["kept", "gone"] }] };
  for (const holder of [record, vault]) removeAttachment(holder, "gone");
  expect(JSON.stringify([record, vault]).match(/gone|kept/g)).toEqual(Array(5).fill("kept"));
});
