import { Platform } from "react-native";
import { phoneFiles } from "../../phone/adapters/files";
import { phonePickers } from "../../phone/adapters/pickers";
import { phoneSharing } from "../../phone/adapters/sharing";
import { contentOf, honours } from "../contracts/contract";
import { pickersContract } from "../contracts/pickers";
import { sharingContract } from "../contracts/sharing";
import { CACHE, filesBelow } from "./support/native-disk";
import { EXTERNAL } from "./support/native-pickers";
import { phone } from "./support/phone";

const PASSPORT = { name: "passport [1].heic", mimeType: "image/heic", bytes: [1, 2, 3] };

function choose(files) {
  phone.chosen = [...files];
}

describe("pickers", () => {
  honours(it, pickersContract, () => ({ pickers: phonePickers, choose }));

  it("say which permission is missing", async () => {
    phone.denied = { camera: true, photos: true };
    await expect(phonePickers.takePhoto()).rejects.toMatchObject({
      name: "Refusal",
      message: "The app may not use the camera",
    });
    await expect(phonePickers.pickPhotos({ several: true })).rejects.toThrow(
      "The app may not see your photos",
    );
  });

  if (Platform.OS === "android") {
    it("leave the traveler's own photo in place on Android 9", async () => {
      phone.apiLevel = 28;
      choose([{ ...PASSPORT, mimeType: "image/jpeg" }]);
      const [photo] = await phonePickers.pickPhotos({ several: false });
      expect(await contentOf(photo)).toEqual(PASSPORT.bytes);
      await phoneFiles.clearCaches();
      expect(filesBelow(`file://${EXTERNAL}/DCIM`)).toHaveLength(1);
    });
  }
});

describe("sharing", () => {
  honours(it, sharingContract, () => ({ sharing: phoneSharing, last: (kind) => phone.sent[kind].at(-1) }));

  it.each([
    ["../../mmkv/records", "_.._mmkv_records"],
    ["BER/LIS: 50% [copy] #2?.pdf", "BER_LIS_ 50% [copy] #2_.pdf"],
    [".pdf", "Document.pdf"],
    ["..", "Document"],
    [`a${"🧳".repeat(100)}.pkpass`, `a${"🧳".repeat(39)}_.pkpass`],
  ])("makes the name %j safe", async (name, safeName) => {
    await (await phoneSharing.createFile(name, "application/pdf")).finish();
    expect(phone.sent.files).toMatchObject([{ name: safeName, mimeType: "application/pdf" }]);
  });

  it("shows nobody a file that filled the disk, and frees the space", async () => {
    const file = await phoneSharing.createFile("backup.zip", "application/zip");
    phone.diskIsFull = true;
    await expect(file.write(Uint8Array.of(1, 2))).rejects.toThrow("No space");
    await file.abandon();
    expect([phone.sent.files, filesBelow(CACHE)]).toEqual([[], []]);
  });

  it("shares a page as a named PDF on the region's paper", async () => {
    await phoneSharing.printPage("Lisbon", "<p>A4</p>");
    phone.locale.regionCode = "US";
    await phoneSharing.printPage("Report.pdf", "<p>Letter</p>");
    expect(phone.sent.pages.map(({ width }) => width)).toEqual([595, 612]);
    expect(phone.sent.files.map(({ name }) => name)).toEqual(["Lisbon.pdf", "Report.pdf"]);
  });
});

it("leaves no copy of anything once the caches are cleared", async () => {
  for (const pick of ["pickFiles", "pickPhotos", "takePhoto"]) {
    choose([PASSPORT]);
    expect(await phonePickers[pick]({ several: true })).toHaveLength(1);
  }
  await (await phoneSharing.createFile("passport.jpg", "image/jpeg")).finish();
  await phoneSharing.printPage("Itinerary", "<p>Lisbon</p>");
  await phoneFiles.clearCaches();
  expect([CACHE, "file:///mock/tmp", `file://${EXTERNAL}`].flatMap(filesBelow)).toEqual([]);
});
