import type { Unsubscribe } from "../../ports/coordinator";
import type { Screen } from "../../ports/screen";
import type { Needs } from "../app-context";

// One ticket can open over another, and the first may let go only after the second has taken hold.
const holdsByScreen = new WeakMap<Screen, Set<symbol>>();

/** Keeps the screen bright and awake, while the app is in the foreground, until the returned function is called. */
export function keepScreenBright({ screen, device }: Needs<"screen" | "device">): Unsubscribe {
  const holds = holdsByScreen.get(screen) ?? new Set();
  holdsByScreen.set(screen, holds);
  const hold = Symbol();

  function setHeld(isHeld: boolean): void {
    if (isHeld) holds.add(hold);
    else holds.delete(hold);
    // The ticket must show whether or not the screen obeys.
    (holds.size > 0 ? screen.brighten() : screen.restore()).catch(() => {});
  }

  setHeld(true);
  const stopListening = device.onForegroundChange(setHeld);
  return () => {
    stopListening();
    setHeld(false);
  };
}
