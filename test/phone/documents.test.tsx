import { act, render, waitFor } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { EngineHost, webViewEngine } from "../../phone/adapters/engine";
import { routes } from "../../src/domain/routes";
import { aFlight, anAttachment, aTrip } from "../support/records";
import { launchApp, phone, press, screen, see } from "./support/launch-app";

// Metro builds the page and gives it a number.
jest.mock("../../engine/dist/engine.html", () => 1, { virtual: true });

const webViews = () => screen.UNSAFE_root.findAll((node) => node.type === "RNCWebView");

async function nextWebView() {
  await waitFor(() => expect(webViews()).toHaveLength(1));
  const [{ props }] = webViews();
  const say = (news) => act(async () => props.onMessage({ nativeEvent: { data: JSON.stringify(news) } }));
  await say({ type: "ready" });
  const onKilled = props.onContentProcessDidTerminate ?? props.onRenderProcessGone;
  return { props, say, kill: () => act(async () => onKilled({ nativeEvent: {} })) };
}

it("attaches the good file of two, and links it to an event", async () => {
  const app = await launchApp({
    trips: [aTrip({ id: "lisbon", events: [aFlight()] })],
    path: routes.tripDocuments("lisbon"),
  });
  phone.chosen.push(...["setup.exe", "notes.txt"].map((name) => ({ name, bytes: Uint8Array.of(77, 90) })));
  await press("Attach");
  await press("File");
  await see(/^Allowed types/);
  await press("OK");
  await press("More for notes.txt");
  await press("Link to events");
  await press(/TP533/, "checkbox");
  await press("Save");
  await see(/Ticket for TP533/);
  const [{ attachments, events }] = (await app.stored()).trips;
  expect(events[0].ticketIds).toEqual(attachments.map(({ id }) => id));
});

it("lists only an event's own tickets in the editor of a big trip, and the rest in a sheet", async () => {
  const attachments = Array.from({ length: 300 }, (_, index) =>
    anAttachment({ id: `${index}`, kind: "url", url: "https://example.com", fileName: `Voucher ${index}` }),
  );
  const app = await launchApp({
    trips: [aTrip({ id: "lisbon", attachments, events: [aFlight({ id: "out", ticketIds: ["299"] })] })],
    path: routes.editEvent("lisbon", "out"),
  });
  await see("Voucher 299");
  expect(screen.getAllByText(/^Voucher/)).toHaveLength(1);
  await press("Choose from 300 documents");
  await press(/^Voucher 3\b/, "checkbox");
  await press("Done");
  await waitFor(() => expect(screen.getAllByText(/^Voucher/)).toHaveLength(2));
  await press("Save");
  await waitFor(async () => expect((await app.stored()).trips[0].events[0].ticketIds).toEqual(["299", "3"]));
});

it("mounts the engine's WebView on first use, again when the system kills it, and drops it when idle", async () => {
  const unpack = jest
    .spyOn(Asset.prototype, "downloadAsync")
    .mockResolvedValue({ localUri: "file:///cache/engine.html" });
  jest.useFakeTimers();
  render(<EngineHost />);
  expect(webViews()).toEqual([]);
  const scan = webViewEngine.scanImage(Uint8Array.of(1));
  const first = await nextWebView();
  expect(first.props.newSource.uri).toBe("file:///cache/engine.html");
  await first.kill();
  await (await nextWebView()).say({ type: "result", value: { codes: [] } });
  expect(await scan).toEqual({ codes: [] });
  expect(new Set(unpack.mock.contexts).size).toBe(2);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(webViews()).toEqual([]);
});
