import type { Unsubscribe } from "./coordinator";
import type { IncomingFile } from "./pickers";

/** Files that arrive without a picker: shared, opened with the app, dropped or pasted. Text comes as a .txt. */
export interface Inbox {
  /** Also reports, once, what arrived before the first listener, such as the share that launched the app. */
  onFiles(listener: (files: IncomingFile[]) => void): Unsubscribe;
}
