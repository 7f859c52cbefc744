import { oncePer } from "../../domain/once-per";
import type { Unsubscribe } from "../../ports/coordinator";
import type { Screen } from "../../ports/screen";
import type { Needs } from "../app-context";

// One ticket can open over another, and the first may let go only after the second has taken hold.
const holdsOn = oncePer<Screen, Set<symbol>>(() => new Set());

function settle(screen: Screen, isBright = holdsOn(screen).size > 0): void {
  // The ticket must show whether or not the screen obeys.
  (isBright ? screen.brighten() : screen.restore()).catch(() => {});
}

/** Keeps the screen bright and awake, while the app is in the foreground, until the returned function is called. */
export function keepScreenBright({ screen, device }: Needs<"screen" | "device">): Unsubscribe {
  const holds = holdsOn(screen);
  const hold = Symbol();

  function setHeld(isHeld: boolean): void {
    if (isHeld) holds.add(hold);
    else holds.delete(hold);
    settle(screen);
  }

  setHeld(true);
  const stopListening = device.onForegroundChange(setHeld);
  return () => {
    stopListening();
    setHeld(false);
  };
}

/** For what covers the app without sending it to the background, as the in-app browser of iOS does. */
export function withUsualBrightness({ screen }: Needs<"screen">, cover: () => Promise<void>): Promise<void> {
  settle(screen, false);
  return cover().finally(() => settle(screen));
}
