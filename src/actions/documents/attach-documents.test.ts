import { expect, test, vi } from "vitest";
import { nodeEngine } from "../../../engine/node";
import { zipOf } from "../../../test/support/booking-files";
import { incomingFile } from "../../../test/support/fake-exchange";
import { aFlight, aTrip } from "../../../test/support/records";
import { restart, testApp } from "../../../test/support/test-app";
import {
  aCode,
  boardingPassCode,
  boardingPassPdf,
  boardingPkpass,
  FAMILY,
  longPdf,
  RAIL_CODE,
  railTicketPdf,
  screenshotPng,
  ticketPdf,
} from "../../../test/support/tickets";
import { thumbnailOf } from "../../domain/documents/attachments";
import { MAX_FILE_BYTES } from "../../domain/documents/limits";
import { VAULT_ID } from "../../domain/records/library";
import { EngineUnavailable } from "../../ports/document-engine";
import { attachDocuments } from "./attach-documents";
import { loadPrepared, loadText } from "./load-prepared";
import { openPages } from "./open-pages";

const engine = nodeEngine();
const base64 = ({ bytes }) => Buffer.from(bytes).toString("base64");

async function setUp(overrides = {}) {
  const app = await testApp({
    trips: [aTrip({ id: "lisbon", events: [aFlight({ id: "flight" })] })],
    engine,
    ...overrides,
  });
  const attach = (documents, options) =>
    attachDocuments(app, { holderId: "lisbon", eventId: "flight" }, documents, options);
  return {
    app,
    attach,
    attachFile: async (name, bytes, options) =>
      (await attach([incomingFile(name, bytes)], options)).attached[0],
    record: () => app.store.library().trips[0],
  };
}

test("a ticket never opened before shows after a restart without the engine", async () => {
  const { app, attachFile, record } = await setUp();
  const original = await railTicketPdf();
  const ticket = await attachFile("билет.pdf", original);
  expect(record().events[0].ticketIds).toEqual([ticket.id]);
  expect(app.files.entries.get(ticket.localPath)).toEqual(original);
  expect(app.files.entries.has(thumbnailOf(ticket))).toBe(true);

  const later = await restart({ ...app, engine: undefined });
  expect((await loadPrepared(later, ticket)).codes).toMatchObject([
    { format: "aztec", base64: base64(RAIL_CODE) },
  ]);
  expect(await loadText(later, ticket)).toContain("Lisboa Oriente");
  expect(later.files.entries.has(await openPages(later, ticket).imagePath(0))).toBe(true);
});

test("each boarding pass in a family's PDF becomes a ticket with its name and seat", async () => {
  const { attachFile } = await setUp();
  const { tickets } = await attachFile(
    "family.pdf",
    await boardingPassPdf({ travelers: FAMILY, format: "pdf417" }),
  );
  expect(tickets.map(({ seat }) => seat)).toEqual(["14A", "14B", "14C", "14D"]);
  expect(tickets[1]).toMatchObject({
    traveler: expect.stringMatching(/emeka/i),
    legs: [{ from: "BER", to: "LIS" }],
  });
});

test.each([boardingPassCode(), aCode("qr", "https://example.com/t/9f3a7c21d04be856")])(
  "a ticket's $format comes before a linear code and an advert's QR, and a repeated one counts once",
  async (ticket) => {
    const { app, attachFile } = await setUp();
    const [advert, linear] = [aCode("qr", "https://example.com/get-our-app"), aCode("code128", "0472201938")];
    const attachment = await attachFile(
      "t.pdf",
      await ticketPdf([{ codes: [advert, linear, ticket] }, { codes: [ticket] }]),
    );
    const { codes } = await loadPrepared(app, attachment);
    expect(codes.map((code) => code.base64)).toEqual([ticket, linear, advert].map(base64));
    expect(attachment.tickets.map(({ codeKey }) => codeKey)).toEqual(codes.map(({ key }) => key));
  },
);

test("passes are told apart by their codes, even when they share a serial number", async () => {
  const { app, attachFile } = await setUp();
  const codes = FAMILY.slice(0, 2).map(boardingPassCode);
  const passes = await attachFile(
    "both.pkpasses",
    zipOf({ "a.pkpass": boardingPkpass(codes[0]), "b.pkpass": boardingPkpass(codes[1]) }),
  );
  const prepared = await loadPrepared(app, passes);
  expect(prepared.codes).toMatchObject(codes.map((code, at) => ({ base64: base64(code), at })));
  expect(prepared.passes).toHaveLength(2);
  expect(await loadText(app, passes)).toContain("One cabin bag");
});

test("a pass's linear code follows its main one, and its other formats are left out", async () => {
  const { app, attachFile } = await setUp();
  const barcodes = ["QR", "Aztec", "Code128"].map((name) => ({
    format: `PKBarcodeFormat${name}`,
    message: "A-4821",
  }));
  const pass = await attachFile("t.pkpass", boardingPkpass(undefined, { barcodes }));
  expect((await loadPrepared(app, pass)).codes.map(({ format }) => format)).toEqual(["qr", "code128"]);
});

test("each bad input gets its reason and leaves nothing, while the good ones are attached", async () => {
  const { app, attach, record } = await setUp();
  const huge = { name: "huge.pdf", size: MAX_FILE_BYTES + 1, read: vi.fn() };
  const { refused } = await attach([
    incomingFile("setup.exe", "MZ"),
    huge,
    incomingFile("empty.pdf", ""),
    { name: "gone.pdf", size: 9, read: () => Promise.reject(new Error("It was moved")) },
    { url: "javascript:alert(1)" },
    { url: "https://www.example.com/ticket" },
  ]);
  expect(refused.map(({ refusal }) => refusal.message)).toEqual([
    "This file type isn't allowed",
    "This file is over the 50 MB limit",
    "This file is empty",
    "Could not read file",
    expect.stringContaining("http or https"),
  ]);
  expect(huge.read).not.toHaveBeenCalled();
  expect(record().attachments).toMatchObject([{ kind: "url", fileName: "example.com" }]);
  expect(app.files.entries.size).toBe(0);
});

test.each([0, 1, 2])("a disk that fills after %i writes records nothing", async (room) => {
  const { app, attach, record } = await setUp();
  const { write } = app.files;
  app.files.write = (...file) =>
    app.files.entries.size < room ? write(...file) : Promise.reject(new Error("ENOSPC"));
  const { refused } = await attach([incomingFile("notes.txt", "Tram 28")]);
  expect(refused[0].refusal.message).toBe("Could not save file");
  expect(record().attachments).toEqual([]);
  expect(app.files.entries.size).toBe(0);
});

test("an owner's password is never asked for", async () => {
  const { attachFile } = await setUp();
  const askPassword = vi.fn();
  const ticket = await attachFile("t.pdf", await boardingPassPdf({ lock: { ownerPassword: "airline" } }), {
    askPassword,
  });
  expect(askPassword).not.toHaveBeenCalled();
  expect(ticket.tickets).toHaveLength(1);
});

test("a locked PDF asks until the password is right, and is refused when the traveler gives up", async () => {
  const { attach, attachFile, record } = await setUp();
  const locked = await boardingPassPdf({ lock: { userPassword: "K7QX2M" } });
  const { refused } = await attach([incomingFile("t.pdf", locked)], { askPassword: async () => undefined });
  expect(refused[0].refusal.message).toBe("This PDF is locked");
  expect(record().attachments).toEqual([]);

  const askPassword = vi.fn(async ({ wasWrong }) => (wasWrong ? "K7QX2M" : "guess"));
  expect(await attachFile("t.pdf", locked, { askPassword })).toMatchObject({
    password: "K7QX2M",
    tickets: [{ seat: "14A" }],
  });
  expect(askPassword).toHaveBeenCalledTimes(2);
});

test.each([
  ["t.pdf", "%PDF-1.7\nand then the download broke"],
  ["t.png", Buffer.from("\x89PNG\r\n\x1a\n", "latin1")],
  ["t.pkpass", zipOf({ "pass.json": "[]" })],
])("%s that cannot be shown is kept and says so", async (name, content) => {
  const { app, attachFile } = await setUp();
  const broken = await attachFile(name, content);
  expect(app.files.entries.has(broken.localPath)).toBe(true);
  expect(await loadPrepared(app, broken)).toMatchObject({ pages: [], problem: expect.stringMatching(/\w/) });
});

test("a file is kept, to be prepared later, when the engine does not start", async () => {
  const openPdf = vi.fn(engine.openPdf).mockRejectedValueOnce(new EngineUnavailable());
  const { app, attachFile } = await setUp({ engine: { ...engine, openPdf } });
  const ticket = await attachFile("t.pdf", await boardingPassPdf());
  expect(ticket.prepared).toBeUndefined();
  expect((await loadPrepared(app, ticket)).codes).toHaveLength(1);
});

test("a HEIC photo becomes a JPEG where the platform can decode it, and is refused elsewhere", async () => {
  const heic = incomingFile("IMG_1.HEIC", "\0\0\0\x18ftypheic");
  expect((await (await setUp()).attach([heic])).refused[0].refusal.message).toContain("HEIC");

  const toJpeg = vi.fn(engine.toJpeg).mockResolvedValueOnce(await engine.toJpeg(await screenshotPng(), 2000));
  const { attached } = await (await setUp({ engine: { ...engine, toJpeg } })).attach([heic]);
  expect(attached).toMatchObject([
    { fileName: "IMG_1.jpg", mimeType: "image/jpeg", tickets: [{ seat: "14A" }] },
  ]);
});

test("cancelling keeps what was attached and leaves nothing of the rest", async () => {
  const { app, attach, record } = await setUp();
  const cancellation = new AbortController();
  const files = [
    incomingFile("a.txt", "A"),
    incomingFile("b.pdf", await longPdf(5)),
    incomingFile("c.txt", "C"),
  ];
  const { refused } = await attach(files, {
    signal: cancellation.signal,
    onProgress: (fraction) => fraction > 0.35 && cancellation.abort(),
  });
  expect(refused).toEqual([]);
  expect(record().attachments).toMatchObject([{ fileName: "a.txt" }]);
  expect(await app.files.list("files")).toHaveLength(1);
});

test("a scan goes to the vault", async () => {
  const { app } = await setUp();
  await attachDocuments(app, { holderId: VAULT_ID }, [incomingFile("policy.txt", "Policy 12")]);
  expect(app.store.library().vault.attachments).toMatchObject([{ tripId: VAULT_ID }]);
});
