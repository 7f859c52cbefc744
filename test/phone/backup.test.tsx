import { mmkvKeyValues } from "../../phone/adapters/key-values";
import { readFile } from "../../src/ports/file-store";
import { fill, pdfBytes, wellUsedApp } from "../support/backups";
import { launchApp, phone, press, see, type } from "./support/launch-app";

const withRecords = async (app) => fill(app, { ...(await wellUsedApp()).store.library(), settings: {} });

it("backs up, deletes all data and restores, unlocking for My documents", async () => {
  const app = await launchApp({ path: "/settings", prepare: withRecords });
  await press(/^Back up everything/);
  await see(/^Backup made, with My documents/);

  await press("Delete all data");
  await type("Type DELETE to confirm", "delete");
  await press("Delete all data");
  await see("All data deleted");
  expect(await app.files.list("files")).toEqual([]);
  expect(phone.unlockPrompts).not.toEqual([]);

  phone.chosen = phone.sent.files;
  await press("Import");
  await see("2 trips");
  const [scan] = (await app.stored()).vault.attachments;
  expect([...(await readFile(app.files, scan.localPath))]).toEqual([...pdfBytes("scan")]);
});

it("recovers an emptied MMKV from the snapshot, and says so", async () => {
  await launchApp({
    async prepare(app) {
      await withRecords(app);
      await mmkvKeyValues.remove(await mmkvKeyValues.keys());
    },
  });
  await see("Your trips were recovered");
  await see("Tromsø");
});
