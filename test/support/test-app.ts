import { openApp } from "../../src/actions/open-app";
import { fakeClock, fakeDevice, fakeScreen } from "./fake-device";
import { fakeInbox, fakePickers, fakeSharing } from "./fake-exchange";
import { fakeNotifications } from "./fake-notifications";
import { memoryFiles, memoryKeyValues, tabCoordinators } from "./memory-storage";

const refuse = (reason) => () => Promise.reject(new Error(reason));
const noEngine = refuse("This test handed in no document engine");

export const fakeBackend = (answers = {}) => ({
  connect: () => ({
    getRates: async () => ({ base: "EUR", rates: { USD: 1.08 }, fetchedAt: "2027-01-07T09:00:00Z" }),
    extractorStatus: async () => "ready",
    extract: refuse("This test handed in no extractor"),
    ...answers,
  }),
});

export const testServices = (overrides = {}) => ({
  clock: fakeClock(),
  device: fakeDevice(),
  keyValues: memoryKeyValues(),
  files: memoryFiles(),
  coordinator: tabCoordinators()(),
  engine: { openPdf: noEngine, scanImage: noEngine, toJpeg: noEngine, drawCode: noEngine },
  pickers: fakePickers(),
  inbox: fakeInbox(),
  sharing: fakeSharing(),
  screen: fakeScreen(),
  notifications: fakeNotifications(),
  backend: fakeBackend(),
  ...overrides,
});

/** The real app on stand-ins, holding `trips`. Other options replace services. */
export async function testApp({ trips = [], ...overrides } = {}) {
  const app = await openApp(testServices(overrides));
  await app.store.commit((library) => void library.trips.push(...trips));
  return app;
}

/** The same device after the app was killed and launched again. */
export async function restart({ store: _stopped, ...services }) {
  const app = await openApp({ ...services, coordinator: tabCoordinators()() });
  await app.store.tidy();
  return app;
}
