import type { PlanContext } from "../../domain/intake/assign-trips";
import type { TripRecord } from "../../domain/records/library";
import { capitalized } from "../../readers/spelling";
import { townIn } from "../../readers/text/places/zone-of-place";
import type { Needs } from "../app-context";
import { deviceToday, deviceZone } from "../device-time";

export const planContext = (app: Needs<"device" | "clock">, trips: TripRecord[]): PlanContext => ({
  trips,
  today: deviceToday(app),
  homeZone: deviceZone(app),
  townIn: (text) => capitalized(townIn(text) ?? "") || undefined,
});
