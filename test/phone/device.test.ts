import { Platform } from "react-native";
import { phoneDevice } from "../../phone/adapters/device";
import { phoneDeviceLock } from "../../phone/adapters/device-lock";
import { phoneScreen } from "../../phone/adapters/screen";
import { honours } from "../contracts/contract";
import { screenContract } from "../contracts/screen";
import { ExpoBrightness, ExpoQuickActions } from "./support/native-device";
import { phone, settle } from "./support/phone";

describe("the screen", () => {
  const screen = phoneScreen();
  afterEach(screen.restore);

  honours(it, screenContract, () => ({ screen, isLit: () => phone.awakeTags.size > 0 }));

  it("goes to full brightness, and back to the traveler's own level", async () => {
    await Promise.all([screen.brighten(), screen.brighten()]);
    expect(phone.brightness()).toBe(1);
    await screen.restore();
    expect(phone).toMatchObject({ systemBrightness: 0.4, windowBrightness: undefined });
  });

  it("is restored while the app is away, and bright again on its return", async () => {
    await screen.brighten();
    for (const state of Platform.OS === "ios" ? ["inactive", "background"] : ["background"]) {
      phone.setAppState(state);
      await settle();
    }
    expect(phone.brightness()).toBe(0.4);
    phone.systemBrightness = 0.2;
    phone.setAppState("active");
    await settle();
    expect(phone.brightness()).toBe(1);
    await screen.restore();
    expect(phone.brightness()).toBe(0.2);
  });

  it("stays awake when the brightness cannot be set", async () => {
    jest.spyOn(ExpoBrightness, "setBrightnessAsync").mockRejectedValueOnce(new Error("No activity"));
    await screen.brighten();
    expect(phone.awakeTags.size).toBe(1);
  });
});

describe("the device", () => {
  it("reads its zone afresh", () => {
    expect(phoneDevice.region()).toEqual({
      timeZone: "Europe/Berlin",
      locale: "en-GB",
      uses24HourClock: true,
      currency: "EUR",
    });
    phone.timeZone = "Asia/Tokyo";
    expect(phoneDevice.region().timeZone).toBe("Asia/Tokyo");
  });

  it("reports each change of connection once", async () => {
    const heard = [];
    const stop = phoneDevice.onOnlineChange((online) => heard.push(online));
    for (const online of [false, true, true]) phone.setOnline(online);
    stop();
    phone.setOnline(false);
    expect([heard, await phoneDevice.isOnline()]).toEqual([[false, true], false]);
  });

  it("does not take a system prompt for leaving the foreground", () => {
    const heard = [];
    const stop = phoneDevice.onForegroundChange((inForeground) => heard.push(inForeground));
    for (const state of ["inactive", "active", "inactive", "background", "active"]) phone.setAppState(state);
    stop();
    expect(heard).toEqual([false, true]);
  });
});

describe("the lock", () => {
  it("counts a bare passcode as set up", async () => {
    phone.securityLevel = 1;
    expect(await phoneDeviceLock.isSetUp()).toBe(true);
    phone.securityLevel = 0;
    expect(await phoneDeviceLock.isSetUp()).toBe(false);
  });

  it("opens only for the owner", async () => {
    expect(await phoneDeviceLock.unlock("Open My documents")).toBe(true);
    expect(phone.unlockPrompts).toEqual(["Open My documents"]);
    phone.passesUnlock = false;
    expect(await phoneDeviceLock.unlock("Open My documents")).toBe(false);
  });

  it("hides the app in the switcher, and shows it again", async () => {
    for (const hidden of [true, false]) {
      await phoneDeviceLock.hideInAppSwitcher(hidden);
      expect(phone.hiddenInAppSwitcher).toBe(hidden);
    }
  });
});

it("opens the next ticket from the app's icon: once for a cold start, then on each tap", () => {
  ExpoQuickActions.initial = { id: "next-ticket" };
  // The library reads the launch's shortcut as it loads.
  const shortcuts = require("../../phone/adapters/shortcuts").iconShortcuts();
  expect(ExpoQuickActions.items).toMatchObject([{ id: "next-ticket", title: "Next ticket" }]);
  const opened = [];
  shortcuts.onOpen((path) => opened.push(path))();
  shortcuts.onOpen((path) => opened.push(path));
  expect(opened).toEqual(["/next"]);
  phone.tapShortcut("next-ticket");
  expect(opened).toEqual(["/next", "/next"]);
});
