import type { Unsubscribe } from "./coordinator";

/** The menu on the phone app's icon. A browser's shortcuts are plain links in its manifest. */
export interface Shortcuts {
  /** Gives the route to open. Also reports, once, the shortcut that launched the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}
