import { router } from "expo-router";
import { create } from "zustand";
import { newId } from "../../domain/ids";
import type { Review } from "../../domain/intake/review";
import { routes } from "../../domain/routes";

interface OpenReviews {
  /** One for each Import screen in the stack. They live here since files can arrive before their screen. */
  byId: Record<string, Review | undefined>;
  /** The one on screen, which arriving files join. */
  frontId?: string;
}

export const useOpenReviews = create<OpenReviews>(() => ({ byId: {} }));

export const putReview = (id: string, review: Review | undefined): void =>
  useOpenReviews.setState(({ byId }) => ({ byId: { ...byId, [id]: review } }));

export type ChangeReview = (change: (review: Review) => Review) => void;

export const reviewChanger =
  (id: string): ChangeReview =>
  (change) => {
    const review = useOpenReviews.getState().byId[id];
    if (review) putReview(id, change(review));
  };

/** Goes on top of the open screen, so an editor beneath keeps its work. */
export function showReview(review: Review): void {
  const reviewId = newId();
  putReview(reviewId, review);
  router.push({ pathname: routes.import, params: { reviewId } });
}
