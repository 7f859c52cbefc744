import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { mmkvKeyValues } from "../../../phone/adapters/key-values";
import { phoneLaunch } from "../../../phone/launch";
import { phoneServices } from "../../../phone/services";
import { openApp } from "../../../src/actions/open-app";
import { App } from "../../../src/launch/app";
import { openRoutedApp } from "../../../src/launch/routed-app";
import { useOpenSheets } from "../../../src/ui/sheets/present";
import { SheetHost } from "../../../src/ui/sheets/sheet-host";
import { fakeClock } from "../../support/fake-device";
import { testServices } from "../../support/test-app";
import { phone } from "./phone";

export { phone, screen };

// The first screen of a cold run is compiled while a test waits for it.
configure({ asyncUtilTimeout: 15_000 });

const laidOut = new WeakSet();

/** Nothing is measured here, and a list draws no rows until it hears its size. */
function layOutLists() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  for (const view of screen.UNSAFE_root.findAll(
    (node) => typeof node.type === "string" && node.props.onLayout,
  )) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    const height = view.type === "RCTScrollView" ? layout.height : 80;
    act(() => void view.props.onLayout({ nativeEvent: { layout: { ...layout, height } }, persist() {} }));
  }
}

const find = (query) =>
  waitFor(() => {
    layOutLists();
    return query().at(-1);
  });

/** Waits for a text on the screen in front. */
export const see = (text) => find(() => screen.getAllByText(text));

export async function press(name, role = "button") {
  const control = await find(() => screen.getAllByRole(role, { name }));
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const input = await find(() => screen.getAllByLabelText(label).filter((view) => view.type === "TextInput"));
  await act(async () => fireEvent.changeText(input, text));
}

/**
 * Starts the whole app at `path`, holding `trips`, on the phone's own adapters. Only the clock, engine,
 * notifications and backend are stand-ins, and other options replace services. `prepare` runs actions first.
 */
export async function launchApp({ path, trips = [], prepare, ...overrides } = {}) {
  const { engine, notifications, backend } = testServices();
  const standIns = { clock: fakeClock(), engine, backstage: undefined, notifications, backend };
  const services = { ...phoneServices(), ...standIns, ...overrides };
  await mmkvKeyValues.remove(await mmkvKeyValues.keys());
  const earlier = await openApp(services);
  await earlier.store.commit((library) => void library.trips.push(...trips));
  await prepare?.(earlier);

  useOpenSheets.setState([], true);
  if (path) phone.url = `traveldocs://${path}`;
  render(<App launch={{ ...phoneLaunch, clock: services.clock }} loadApp={() => openRoutedApp(services)} />);
  await waitFor(() => screen.UNSAFE_getByType(SheetHost), { timeout: 150_000 });
  return { ...services, stored: async () => (await openApp(services)).store.library() };
}
