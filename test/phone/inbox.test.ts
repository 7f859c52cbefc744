import { Platform } from "react-native";
import { phoneInbox } from "../../phone/adapters/inbox";
import { contentOf } from "../contracts/contract";
import { filesBelow, putFile } from "./support/native-disk";
import { ExpoSharing } from "./support/native-sharing";
import { phone, settle } from "./support/phone";

const pass = () => ({ name: "Boarding pass [2].pkpass", bytes: [80, 75, 3, 4] });
const calendar = () => ({ name: "train.ics", mimeType: "text/calendar", bytes: [66, 69] });

const stops = [];
afterEach(() => {
  for (const stop of stops.splice(0)) stop();
});

async function listen(inbox = phoneInbox()) {
  const received = [];
  stops.push(inbox.onFiles((files) => received.push(...files)));
  await settle();
  return received;
}

const described = (files) => Promise.all(files.map(async (file) => [file.name, await contentOf(file)]));

it("reports the share that launched the app once, and keeps it readable", async () => {
  phone.share(pass(), calendar());
  const inbox = phoneInbox();
  const received = await listen(inbox);
  phone.setAppState("active");
  expect(await listen(inbox)).toEqual([]);
  expect(await described(received)).toEqual([pass(), calendar()].map(({ name, bytes }) => [name, bytes]));
});

it("holds a share for the next listener when the first has left", async () => {
  phone.share(pass());
  const inbox = phoneInbox();
  inbox.onFiles(() => {})();
  await settle();
  expect(await listen(inbox)).toHaveLength(1);
});

it.each(["Voo TP533 às 12:45", "https://tickets.example/booking"])(
  "gives %j as a text file, and fetches nothing",
  async (text) => {
    const received = await listen();
    phone.share({ text });
    phone.setAppState("active");
    await settle();
    expect(await described(received)).toEqual([["Shared text.txt", [...Buffer.from(text)]]]);
    expect(phone.sent.requests).toEqual([]);
  },
);

it("finds a share that failed to open the app, on the next return to it", async () => {
  const received = await listen();
  phone.shared = [pass()];
  phone.setAppState("active");
  await settle();
  expect(received).toHaveLength(1);
});

it("says which file did not arrive, and still gives the others", async () => {
  phone.share({ name: "in the cloud.pdf" }, pass());
  const [lost, arrived] = await listen();
  expect(lost.name).toBe("in the cloud.pdf");
  await expect(contentOf(lost)).rejects.toThrow("This file did not arrive");
  expect(await contentOf(arrived)).toEqual(pass().bytes);
});

if (Platform.OS === "ios") {
  it("takes a file opened with the app out of Documents, at launch and later", async () => {
    const folder = "file:///mock/document/Inbox";
    phone.url = putFile(`${folder}/Hotel%20Lisboa.pdf`, [1]);
    const received = await listen();
    phone.openUrl(putFile(`${folder}/Hotel%20Lisboa.pdf`, [2]));
    await settle();
    expect(await described(received)).toEqual([1, 2].map((byte) => ["Hotel Lisboa.pdf", [byte]]));
    expect(filesBelow(folder)).toEqual([]);
    expect(await listen()).toEqual([]);
  });
} else {
  it("keeps a share that comes while the one before is still being copied", async () => {
    const received = await listen();
    const resolve = ExpoSharing.getResolvedSharedPayloadsAsync;
    jest
      .spyOn(ExpoSharing, "getResolvedSharedPayloadsAsync")
      .mockImplementationOnce(() => resolve().finally(() => phone.share(calendar())));
    phone.share(pass());
    await settle();
    expect(received.map(({ name }) => name)).toEqual([pass().name, "train.ics"]);
  });
}
