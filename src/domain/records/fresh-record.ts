import { newId } from "../ids";
import { type Instant, isoInstant } from "../time/dates";

/** What every new record starts with. */
export const freshRecord = (now: Instant) => ({
  id: newId(),
  createdAt: isoInstant(now),
  updatedAt: isoInstant(now),
});
