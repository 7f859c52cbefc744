import { original } from "immer";
import { applyPlan } from "../../domain/intake/apply-plan";
import { changesAnything, planReview, type TripPlan } from "../../domain/intake/plan";
import type { Review, ReviewFile } from "../../domain/intake/review";
import type { Attachment } from "../../domain/records/attachment";
import type { Library } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { progressOfPart, stopIfCancelled, type Task } from "../../domain/task";
import type { Staging } from "../../store/store";
import { LockedPdf } from "../documents/examination";
import { type Attacher, stageAttachment } from "../documents/stage-attachment";
import { planContext } from "./plan-context";

interface SavedReview {
  plans: TripPlan[];
  /** What the traveler must be told of alerts that moved. */
  notices: string[];
}

async function stageFiles(app: Attacher, staging: Staging, plans: TripPlan[], task: Task) {
  const wanted = plans.flatMap(({ tripId, newFiles }) => newFiles.map((file) => ({ tripId, file })));
  const staged = new Map(plans.map(({ tripId }) => [tripId, new Map<ReviewFile, Attachment>()]));
  for (const [index, { tripId, file }] of wanted.entries()) {
    const onProgress = progressOfPart(task, index, wanted.length, file.name);
    onProgress(0);
    try {
      const options = { ...task, onProgress, password: file.password };
      staged.get(tripId)?.set(file, await stageAttachment(app, staging, tripId, file, options));
    } catch (error) {
      // The traveler has already declined to give its password, and its e-mail still holds it.
      if (!(error instanceof LockedPdf && file.isInner)) throw error;
    }
  }
  return staged;
}

const outline = (plans: TripPlan[]) =>
  JSON.stringify(
    plans.map(({ tripId, stored, steps, newFiles }) => [
      stored ? tripId : "new",
      steps.map(({ action, before }) => [action, before?.id]),
      newFiles.map(({ id }) => id),
    ]),
  );

/** Saves trips, events, tickets, costs and default alerts in one commit, or nothing. */
export function saveReview(app: Attacher, review: Review, task: Task = {}): Promise<SavedReview> {
  const plansFor = ({ trips }: Library) =>
    planReview(review, planContext(app, trips)).filter(changesAnything);
  const shown = plansFor(app.store.library());
  return app.store.stage(async (staging) => {
    if (shown.some(({ details }) => !details.destination)) throw new Refusal("Enter a destination");
    const staged = await stageFiles(app, staging, shown, task);
    stopIfCancelled(task);
    let notices: string[] = [];
    await staging.commit((library) => {
      // Planned afresh, so that an edit made in another tab while the files were prepared still wins.
      const plans = plansFor(original(library) ?? library);
      if (outline(plans) !== outline(shown))
        throw new Refusal("Your trips changed meanwhile", "Nothing was saved. Look over the review again.");
      const now = app.clock.now();
      notices = plans.flatMap((plan) => applyPlan(library, plan, staged.get(plan.tripId) ?? new Map(), now));
    });
    return { plans: shown, notices };
  });
}
