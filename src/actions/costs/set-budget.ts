import type { Money } from "../../domain/records/fields";
import { requireTrip } from "../../domain/records/library";
import { isoInstant } from "../../domain/time/dates";
import type { Needs } from "../app-context";

export const setBudget = (
  { store, clock }: Needs<"store" | "clock">,
  tripId: string,
  budget: Money | undefined,
): Promise<void> =>
  store.commit((library) =>
    Object.assign(requireTrip(library, tripId).trip, { budget, updatedAt: isoInstant(clock.now()) }),
  );
