import { type } from "arktype";
import { Currency, InstantText, Line } from "./fields";

export const Settings = type({
  homeCurrency: Currency,
  defaultOffsetMinutes: "number.integer >= 0",
  /** When the last full backup was made. */
  "lastExportAt?": InstantText,
  /** Replaces the backend address that the phone app was built with. */
  "backendUrl?": Line,
  /** What the phone's screen lock guards. Unset means My documents. */
  "lock?": "'documents' | 'app' | 'nothing'",
});
export type Settings = typeof Settings.infer;

export const defaultSettings = (homeCurrency = "USD"): Settings => ({
  homeCurrency,
  defaultOffsetMinutes: 120,
});
