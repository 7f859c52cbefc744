import { afterEach, expect, it, vi } from "vitest";
import { createFormat } from "./format";

afterEach(() => vi.unstubAllGlobals());

it.each(["en-US", "en-GB", "de-DE"])("prints half past noon as 12:30 on a 12-hour clock in %s", (locale) => {
  expect(createFormat({ locale, uses24HourClock: false }).time("2027-05-10T12:30")).toMatch(/^12:30\spm$/i);
});

it.each([
  ["ar-EG", "dmy"],
  ["bn-BD", "dmy"],
  ["fa-IR", "ymd"],
  ["ja-JP", "ymd"],
  ["en-US", "mdy"],
])("knows the order of a date in %s where Latin digits cannot be asked for, as on iOS", (locale, order) => {
  class DateTimeFormat extends Intl.DateTimeFormat {
    constructor(tag, options) {
      super(tag.replace("-nu-latn", ""), options);
    }
  }
  vi.stubGlobal("Intl", { DateTimeFormat });
  expect(createFormat({ locale, uses24HourClock: true }).dateHabits().order).toBe(order);
});
