import { Redirect } from "expo-router";
import { nextTicketRoute } from "../../domain/gate/card";
import { useApp, useLibrary } from "../shell/app-context";

/** Where the app icon's "Next ticket" shortcut lands. */
export function NextTicketRedirect() {
  const { clock } = useApp();
  const trips = useLibrary((library) => library.trips);
  return <Redirect href={nextTicketRoute(trips, clock.now())} />;
}
