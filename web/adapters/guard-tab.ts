import type { TabGuard } from "../../src/ui/surroundings";
import { listen } from "./listen";

export function guardTab(): TabGuard {
  const { href } = location;
  return {
    release: listen(window, ["beforeunload"], (event) => event.preventDefault()),
    stay() {
      // The back button has changed the address before the router could refuse.
      if (location.href !== href) history.forward();
    },
  };
}
