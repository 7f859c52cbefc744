import { expect, test } from "vitest";
import { incomingFile } from "../../../test/support/fake-exchange";
import { restart, testApp } from "../../../test/support/test-app";
import { routes } from "../../domain/routes";
import { readFile } from "../../ports/file-store";
import { keepAlertsArmed } from "../alerts/keep-alerts-armed";
import { createDocument, deletePersonalDocument, updateDocument } from "./save-document";

const PASSPORT = { kind: "passport", title: "Passport", number: "X9000123", expiresOn: "2028-03-14" };
const scan = (name) => incomingFile(name, "A page");
const vaultOf = async (app) => (await restart(app)).store.library().vault;

test("scans are added, removed and deleted with their document, files and all", async () => {
  const app = await testApp();
  const id = await createDocument(app, PASSPORT, { added: [scan("front.txt"), scan("back.txt")] });
  const [front, back] = (await vaultOf(app)).attachments;
  await updateDocument(app, id, { holder: "Ngozi" }, { added: [scan("stamp.txt")], removedIds: [front.id] });
  const { documents, attachments } = await vaultOf(app);
  expect(attachments.map(({ fileName }) => fileName)).toEqual(["back.txt", "stamp.txt"]);
  expect(documents).toMatchObject([
    { ...PASSPORT, holder: "Ngozi", scanIds: attachments.map((kept) => kept.id) },
  ]);
  expect(await readFile(app.files, front.localPath)).toBeUndefined();

  await deletePersonalDocument(app, id);
  expect(await vaultOf(app)).toEqual({ documents: [], attachments: [] });
  expect(await readFile(app.files, back.localPath)).toBeUndefined();
});

test("one refused scan is named, and nothing is saved", async () => {
  const app = await testApp();
  const added = [scan("front.txt"), incomingFile("setup.exe", Uint8Array.of(77, 90))];
  await expect(createDocument(app, PASSPORT, { added })).rejects.toThrow(/^setup\.exe: /);
  expect(await vaultOf(app)).toEqual({ documents: [], attachments: [] });
  expect(await app.store.unknownFiles()).toEqual([]);
});

test("an expiry asks for notifications and arms reminders, which a renewal takes over", async () => {
  const app = await testApp();
  const keeper = keepAlertsArmed(app, () => {});
  const armedPaths = () => [...app.notifications.armed.values()].map(({ path }) => path);
  for (const expiresOn of ["2028-03-14", "2037-01-05"]) {
    const id = await createDocument(app, { ...PASSPORT, expiresOn });
    await expect.poll(armedPaths).toEqual(Array(3).fill(routes.myDocument(id)));
  }
  keeper.stop();
  expect(app.notifications.timesAsked).toBe(1);
});
