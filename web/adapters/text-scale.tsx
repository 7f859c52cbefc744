import { type ReactNode, useSyncExternalStore } from "react";
import { OwnTextScale } from "../../src/ui/text-scale";
import { listen } from "./listen";

const USUAL_FONT_SIZE = 16;

const readScale = () =>
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

// No event reports the setting, but it is changed in another tab or window.
const onReturn = (listener: () => void) => listen(window, ["focus"], listener);

/** Makes the app's text follow the browser's default font size. */
export function BrowserTextScale({ children }: { children: ReactNode }) {
  return <OwnTextScale value={useSyncExternalStore(onReturn, readScale)}>{children}</OwnTextScale>;
}
