import type { IsoDate } from "../domain/time/dates";
import { dateAt, knownZone } from "../domain/time/zones";
import type { Needs } from "./app-context";

/** A device set to a bare offset names a zone that IANA does not have. */
export const deviceZone = ({ device }: Needs<"device">): string =>
  knownZone(device.region().timeZone) ?? "UTC";

export const deviceToday = (app: Needs<"device" | "clock">): IsoDate =>
  dateAt(app.clock.now(), deviceZone(app));
