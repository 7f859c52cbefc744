// Bundled into a blank page by test/journeys/browser-adapters.spec.ts, which supplies `choose` and `last`.
import { tabCoordinator } from "../../web/adapters/coordinator";
import { database } from "../../web/adapters/database";
import { indexedDbFiles } from "../../web/adapters/files";
import { indexedDbKeyValues } from "../../web/adapters/key-values";
import { browserPickers } from "../../web/adapters/pickers";
import { wakeLockScreen } from "../../web/adapters/screen";
import { browserSharing } from "../../web/adapters/sharing";
import { honours } from "./contract";
import { coordinatorContract, twoCopiesContract } from "./coordinator";
import { fileStoreContract } from "./file-store";
import { keyValueStoreContract } from "./key-value-store";
import { pickersContract } from "./pickers";
import { screenContract } from "./screen";
import { sharingContract } from "./sharing";

const wakeLocks = [];
const requestWakeLock = navigator.wakeLock.request.bind(navigator.wakeLock);
navigator.wakeLock.request = async (type) => {
  const lock = await requestWakeLock(type);
  wakeLocks.push(lock);
  return lock;
};

const emptied = (store, makeAdapter) => async () => (await database()).clear(store).then(makeAdapter);

const SUITES = {
  KeyValueStore: [keyValueStoreContract, emptied("records", indexedDbKeyValues)],
  FileStore: [fileStoreContract, emptied("files", indexedDbFiles)],
  Coordinator: [
    { ...coordinatorContract, ...twoCopiesContract },
    () => ({ coordinator: tabCoordinator(), other: tabCoordinator() }),
  ],
  Screen: [
    screenContract,
    () => ({ screen: wakeLockScreen(), isLit: () => wakeLocks.some((lock) => !lock.released) }),
  ],
  Sharing: [sharingContract, () => ({ sharing: browserSharing, last: window.last, origin: location.origin })],
  Pickers: [pickersContract, () => ({ pickers: browserPickers, choose: window.choose })],
};

/** Resolves to how each of the port's promises fared. */
window.checkContract = async (port) => {
  const checks = [];
  honours((promise, check) => checks.push({ promise, check }), ...SUITES[port]);
  const outcomes = [];
  for (const { promise, check } of checks) outcomes.push({ promise, failure: await check().catch(String) });
  return outcomes;
};
