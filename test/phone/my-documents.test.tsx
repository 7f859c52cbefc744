import { act, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { phoneDeviceLock } from "../../phone/adapters/device-lock";
import { attachDocuments } from "../../src/actions/documents/attach-documents";
import { updateDocument } from "../../src/actions/vault/save-document";
import { routes } from "../../src/domain/routes";
import { vaultRoutes } from "../../src/domain/vault/vault-routes";
import { askText, showMessage } from "../../src/ui/sheets/dialogs";
import { backupOf } from "../support/backups";
import { fakeClock } from "../support/fake-device";
import { incomingFile } from "../support/fake-exchange";
import { aPassport } from "../support/personal-documents";
import { aFlight, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { launchApp, phone, press, screen, see, type } from "./support/launch-app";
import { settle } from "./support/phone";

const LOCKED = "My documents is locked";
const PRIVATE = /Ngozi|X9000123|Enugu|photo-page/;
const addPassport = (app) =>
  app.store.commit(({ vault }) => void vault.documents.push(aPassport({ id: "passport" })));

/** The traveler fails every prompt until `unlock`. */
function launchLocked({ lock, ...options } = {}) {
  phone.passesUnlock = false;
  return launchApp({
    trips: [aTrip({ id: "lisbon", events: [aFlight({ id: "flight" })] })],
    async prepare(app) {
      await addPassport(app);
      await updateDocument(app, "passport", {}, { added: [incomingFile("photo-page.txt", "Born in Enugu")] });
      await attachDocuments(app, { holderId: "lisbon", eventId: "flight" }, [
        incomingFile("ticket.txt", "Admit one"),
      ]);
      await app.store.commit(({ settings }) => Object.assign(settings, { lock }));
    },
    ...options,
  });
}

async function after(change) {
  await act(async () => void change());
  await act(settle);
}

async function unlock(label = "Unlock") {
  phone.passesUnlock = true;
  await press(label);
  await act(settle);
  phone.passesUnlock = false;
}

async function leaveAndReturn() {
  for (const state of ["background", "active"]) await after(() => phone.setAppState(state));
}

const expectUnseen = (text) => expect(screen.queryAllByText(text).length).toBe(0);

it("adds a passport with a scan, arms its reminders, and masks, copies and deletes it", async () => {
  const app = await launchApp();
  await press("My documents");
  await press("Add document");
  await type("Holder", "Ngozi Okafor");
  await type("Number", "X9000123");
  await type("Expiry date", "14 MAR 36");
  phone.chosen.push({ name: "page.txt", bytes: new TextEncoder().encode("Born in Enugu") });
  await press("Add scan");
  await press("File");
  await see("page.txt");
  await press("Save");

  await see("14 Mar 2036");
  expectUnseen("X9000123");
  await press("Show number");
  await press("Copy number X9000123");
  expect(phone.sent.copied).toEqual(["X9000123"]);
  await waitFor(() => expect(app.notifications.armed.size).toBe(3));
  await press(/Ngozi Okafor/);
  await press(/page\.txt/);
  await see("Born in Enugu");
  await press("Back");
  await press("Delete document");
  await press("Delete");
  await see("No documents yet");
  expect(phone.unlockPrompts).toEqual(["Open My documents"]);
});

it("shows nothing by a link, a reminder or a trip's warning", async () => {
  const app = await launchLocked({ path: routes.myDocument("passport") });
  await see(LOCKED);
  const [scan] = (await app.stored()).vault.attachments;
  const paths = [
    routes.myDocuments,
    vaultRoutes.newDocument,
    vaultRoutes.editDocument("passport"),
    vaultRoutes.scan("passport", scan.id),
  ];
  const ways = [
    ...paths.map((path) => () => phone.openUrl(`traveldocs://${path}`)),
    () => app.notifications.tap(routes.myDocument("passport")),
  ];
  for (const way of ways) {
    await after(() => router.push(routes.trip("lisbon")));
    await see("A passport expires within six months after this trip");
    expectUnseen(PRIVATE);
    await after(way);
    await see(LOCKED);
    expectUnseen(PRIVATE);
  }
  expect(phone.unlockPrompts).toHaveLength(ways.length + 1);
  await unlock();
  await see("Ngozi Okafor");
});

it("locks on leaving, closes its question, masks the number, and hides in the app switcher", async () => {
  await launchLocked({ path: routes.myDocument("passport") });
  await see(LOCKED);
  await unlock();
  await press("Show number");
  await press("Delete document");
  await after(() => phone.setAppState("background"));
  expect(phone.hiddenInAppSwitcher).toBe(true);
  expectUnseen(PRIVATE);
  await after(() => phone.setAppState("active"));
  await unlock();
  await see("Ngozi Okafor");
  expectUnseen(/X9000123|cannot be undone/);
  await after(() => router.push(routes.trip("lisbon")));
  expect(phone.hiddenInAppSwitcher).toBe(false);
});

it("keeps a half-filled form and sheet through the camera and through locking", async () => {
  async function takePhoto() {
    for (const state of ["background", "active"]) phone.setAppState(state);
    return [incomingFile("snap.txt", "A page")];
  }
  const app = await launchApp({ path: vaultRoutes.newDocument, pickers: { takePhoto } });
  await type("Holder", "Emeka");
  await press("Add scan");
  await press("Camera");
  await see("snap.txt");
  expect(phone.unlockPrompts).toHaveLength(1);

  const answered = jest.fn();
  await after(() =>
    askText({ title: "visa.pdf", confirmLabel: "Open", field: { label: "Password" } }).then(answered),
  );
  await type("Password", "half");
  phone.passesUnlock = false;
  await leaveAndReturn();
  expectUnseen(/snap\.txt|visa\.pdf/);
  await unlock();
  await press("Open");
  expect(answered).toHaveBeenCalledWith("half");
  await press("Save");
  await see("1 scan");
  expect((await app.stored()).vault.documents).toMatchObject([{ holder: "Emeka" }]);
});

it("does not ask again when a cancelled passcode screen returns to the app", async () => {
  let cancel = () => {};
  const prompt = jest.fn(
    () =>
      new Promise((resolve) => {
        cancel = () => resolve(false);
      }),
  );
  await launchLocked({ path: routes.myDocuments, deviceLock: { ...phoneDeviceLock, unlock: prompt } });
  await waitFor(() => expect(prompt).toHaveBeenCalled());
  await after(() => phone.setAppState("background"));
  await after(cancel);
  await after(() => phone.setAppState("active"));
  await see(LOCKED);
  expect(prompt).toHaveBeenCalledTimes(1);
});

it("answers a right guess in search as it does a wrong one, until unlocked", async () => {
  await launchLocked({ path: routes.search });
  const guesses = ["ngozi", "x9000123", "photo-page", "enugu"];
  for (const guess of ["nobody", ...guesses]) {
    await type("Search for", guess);
    await see("Nothing found");
    await see("Unlock to search My documents");
  }
  await unlock("Unlock to search My documents");
  for (const guess of guesses) {
    await type("Search for", guess);
    await see("Passport (Ngozi Okafor)");
  }
  await after(() => phone.setAppState("background"));
  expect(phone.hiddenInAppSwitcher).toBe(true);
  expectUnseen(PRIVATE);
});

it("refuses a backup, a replacing import, Delete all data and a weaker lock", async () => {
  const other = await testApp();
  await addPassport(other);
  const backup = await backupOf(other);
  const app = await launchLocked({ path: routes.settings });
  const { vault } = await app.stored();

  await press(/^Back up everything/);
  phone.chosen.push({ name: "backup.zip", bytes: backup });
  await press("Restore from a backup");
  await press(/^Replace/, "radio");
  await press("Continue");
  await see("Already on this device");
  expectUnseen(PRIVATE);
  await press("Close");
  await press("Delete all data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete all data");
  await press(/^Nothing/, "radio");

  expect(phone.unlockPrompts).toEqual([
    "Back up My documents",
    "Replace My documents",
    "Delete all data",
    "Change the lock",
  ]);
  expect(phone.sent.files).toEqual([]);
  expect((await app.stored()).vault).toEqual(vault);
  expect((await app.stored()).settings.lock).toBeUndefined();

  phone.passesUnlock = true;
  await press(/^Nothing/, "radio");
  phone.passesUnlock = false;
  await leaveAndReturn();
  await after(() => router.push(routes.myDocuments));
  await see("Ngozi Okafor");
});

it("neither recovers nor deletes a scan whose record is lost", async () => {
  const other = await testApp();
  await addPassport(other);
  await updateDocument(other, "passport", {}, { added: [incomingFile("page.txt", "Born in Enugu")] });
  phone.passesUnlock = false;
  const app = await launchApp({ files: other.files });
  await press("Review files");
  await press(/^Recover/);
  await press("Review files");
  await press("Delete");
  await press("Delete");
  await see("Found 1 file without a trip");
  expect(phone.unlockPrompts).toEqual(["Recover files", "Delete 1 file"]);
  expect((await app.stored()).trips).toEqual([]);
});

it("with the whole app locked, opens the next ticket unasked and nothing else", async () => {
  const app = await launchLocked({ lock: "app", clock: fakeClock("2027-05-10T09:00:00Z") });
  await see("Your trips are locked");
  expect(phone.hiddenInAppSwitcher).toBe(true);
  for (const path of [routes.nextTicket, `${routes.event("lisbon", "flight")}/ticket`]) {
    await after(() => app.notifications.tap(path));
    await see("Admit one");
    await press("Back");
    await see("Your trips are locked");
  }
  await after(() => showMessage("You already have Lisbon"));
  expectUnseen(/Add trip|You already have/);
  await press(/ticket/i);
  await see("Admit one");
  expectUnseen(/You already have/);
  expect(phone.unlockPrompts).toEqual([]);

  await after(() => phone.openUrl(`traveldocs://${routes.tripDocuments("lisbon")}`));
  await see("Your trips are locked");
  expectUnseen("ticket.txt");
  await unlock();
  await press("OK");
  await see("ticket.txt");
  await see("Attach");
});

it("opens on a phone without a screen lock, says so, and locks once one is set", async () => {
  phone.securityLevel = 0;
  await launchLocked({ path: routes.myDocuments });
  await see(/^This phone has no screen lock/);
  expect(phone.unlockPrompts).toEqual([]);
  phone.securityLevel = 1;
  await leaveAndReturn();
  await see(LOCKED);
});
