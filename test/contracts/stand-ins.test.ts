import { describe, it } from "vitest";
import { fakeScreen } from "../support/fake-device";
import { fakePickers, fakeSharing, incomingFile } from "../support/fake-exchange";
import { memoryFiles, memoryKeyValues, tabCoordinators } from "../support/memory-storage";
import { honours } from "./contract";
import { coordinatorContract, twoCopiesContract } from "./coordinator";
import { fileStoreContract } from "./file-store";
import { keyValueStoreContract } from "./key-value-store";
import { pickersContract } from "./pickers";
import { screenContract } from "./screen";
import { sharingContract } from "./sharing";

describe("memoryKeyValues", () => honours(it, keyValueStoreContract, memoryKeyValues));

describe("memoryFiles", () => honours(it, fileStoreContract, memoryFiles));

describe("tabCoordinators", () =>
  honours(it, { ...coordinatorContract, ...twoCopiesContract }, () => {
    const openTab = tabCoordinators();
    return { coordinator: openTab(), other: openTab() };
  }));

describe("fakeScreen", () =>
  honours(it, screenContract, () => {
    const screen = fakeScreen();
    return { screen, isLit: () => screen.bright };
  }));

describe("fakeSharing", () =>
  honours(it, sharingContract, () => {
    const sharing = fakeSharing();
    return { sharing, last: (kind) => sharing.sent[kind].at(-1) };
  }));

describe("fakePickers", () =>
  honours(it, pickersContract, () => {
    const pickers = fakePickers();
    const choose = (files) =>
      pickers.choose(...files.map(({ name, bytes }) => incomingFile(name, Uint8Array.from(bytes))));
    return { pickers, choose };
  }));
