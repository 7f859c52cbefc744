import { createMMKV } from "react-native-mmkv";
import { singleProcessCoordinator } from "../../phone/adapters/coordinator";
import { phoneFiles } from "../../phone/adapters/files";
import { mmkvKeyValues } from "../../phone/adapters/key-values";
import { phoneLaunch } from "../../phone/launch";
import { GLANCE_KEY } from "../../src/domain/gate/glance-key";
import { contentOf, honours } from "../contracts/contract";
import { coordinatorContract } from "../contracts/coordinator";
import { fileStoreContract } from "../contracts/file-store";
import { keyValueStoreContract } from "../contracts/key-value-store";
import { CACHE, filesBelow } from "./support/native-disk";
import { phone } from "./support/phone";

jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV),
}));

beforeEach(async () => mmkvKeyValues.remove(await mmkvKeyValues.keys()));

describe("MMKV", () => {
  honours(it, keyValueStoreContract, () => mmkvKeyValues);

  it("is opened once, and told to salvage a damaged file", () => {
    expect(createMMKV.mock.calls).toEqual([[{ id: "records", recoveryStrategy: "recover-on-error" }]]);
  });

  it("gives the first paint its record, unless a link or a share opened the app", async () => {
    await mmkvKeyValues.set(GLANCE_KEY, "next tickets");
    expect(await phoneLaunch.readGlance()).toBe("next tickets");
    phone.share({ text: "Your booking" });
    expect(await phoneLaunch.readGlance()).toBeUndefined();
  });
});

describe("files", () => {
  honours(it, fileStoreContract, () => phoneFiles);

  it("rejects on a full disk, keeping the old file and no part of the new", async () => {
    await phoneFiles.write("files/a", Uint8Array.of(1, 2));
    phone.diskIsFull = true;
    await expect(phoneFiles.write("files/a", Uint8Array.of(3, 4))).rejects.toThrow("No space");
    await expect(phoneFiles.write("files/b", Uint8Array.of(3, 4))).rejects.toThrow("No space");
    expect(await phoneFiles.list("files")).toEqual(["files/a"]);
    expect(await contentOf(await phoneFiles.open("files/a"))).toEqual([1, 2]);
    expect(filesBelow(CACHE)).toEqual([]);
  });

  it.each(["", "../mmkv", "files/../..", "/etc"])("refuses the path %j", (path) =>
    expect(phoneFiles.remove(path)).rejects.toThrow("not a path inside"),
  );
});

describe("the coordinator", () => {
  honours(it, coordinatorContract, () => ({ coordinator: singleProcessCoordinator() }));
});
