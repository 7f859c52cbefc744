import { plural } from "../plural";
import { type TripPlan, takesEffect } from "./plan";
import type { Step } from "./plan-steps";

/** "2 new events, 1 update, 1 document". Empty when nothing would change. */
export function describePlans(plans: TripPlan[], { withFlags = false } = {}): string {
  const steps = plans.flatMap((plan) => plan.steps).filter(takesEffect);
  const count = (action: Step["action"]) => steps.filter((step) => step.action === action).length;
  const counts: Parameters<typeof plural>[] = [
    [count("add"), "new event"],
    [count("update"), "update"],
    [count("remove"), "removal"],
    [plans.flatMap(({ newFiles }) => newFiles).length, "document"],
    [withFlags ? steps.filter(({ reasons }) => reasons.length > 0).length : 0, "to check", "to check"],
  ];
  return counts
    .filter(([amount]) => amount > 0)
    .map((counted) => plural(...counted))
    .join(", ");
}

/** For plans that all change something. */
export function confirmLabel(plans: TripPlan[]): string {
  if (plans.length === 0) return "Done";
  if (plans.some(({ stored }) => !stored)) return "Create";
  const steps = plans.flatMap((plan) => plan.steps).filter(takesEffect);
  if (steps.length === 0) return "Attach";
  return steps.every(({ action }) => action === "add") ? "Add to trip" : "Update trip";
}
