import { type Cost, costsOf } from "../../domain/costs/cost";
import type { Pricing } from "../../domain/costs/pricing";
import { chargedAs, frozenAtRate } from "../../domain/costs/settle";
import type { Money, Settlement } from "../../domain/records/fields";
import { requireTrip } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { isoInstant } from "../../domain/time/dates";
import type { Needs } from "../app-context";

type Settler = Needs<"store" | "clock">;

/** `shown` are costs of one trip as the traveler saw them, which another tab may have changed since. */
const settle = (
  { store, clock }: Settler,
  tripId: string,
  shown: Cost[],
  settlementOf: (cost: Cost) => Settlement | undefined,
) =>
  store.commit((library) => {
    const record = requireTrip(library, tripId);
    const current = new Map(costsOf(record, library.settings.homeCurrency).map((cost) => [cost.id, cost]));
    const owners = new Map([...record.events, ...record.expenses].map((owner) => [owner.id, owner]));
    for (const cost of shown) {
      const [owner, price] = [owners.get(cost.id), current.get(cost.id)];
      if (!owner || price?.amount !== cost.amount || price.currency !== cost.currency) {
        throw new Refusal(`“${cost.title}” has changed meanwhile`, "Look at it again before you settle it.");
      }
      owner.settled = settlementOf(cost);
      owner.updatedAt = isoInstant(clock.now());
    }
  });

export const enterCharge = (app: Settler, cost: Cost, charge: Money): Promise<void> =>
  settle(app, cost.tripId, [cost], () => chargedAs(cost, charge));

/** `pricing` is what was on screen, so a refresh meanwhile does not change what is frozen. */
export const freezeRates = (app: Settler, tripId: string, costs: Cost[], pricing: Pricing): Promise<void> =>
  settle(app, tripId, costs, (cost) => {
    const frozen = frozenAtRate(cost, pricing);
    if (!frozen)
      throw new Refusal(`“${cost.title}” has no real rate to freeze`, "Enter what was charged instead.");
    return frozen;
  });

export const unsettle = (app: Settler, cost: Cost): Promise<void> =>
  settle(app, cost.tripId, [cost], () => undefined);
