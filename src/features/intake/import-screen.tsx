import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { newId } from "../../domain/ids";
import { emptyReview } from "../../domain/intake/review";
import { useLeaveGuard } from "../../ui/fields/use-leave-guard";
import { useTrip } from "../shell/app-context";
import { HandOverPage } from "./hand-over-page";
import { type ChangeReview, putReview, reviewChanger, useOpenReviews } from "./open-reviews";
import { ReviewPage } from "./review-page";

/** Asks for an itinerary, and becomes its review once one has been read. */
export function ImportScreen(params: { tripId?: string; reviewId?: string }) {
  const tripId = useTrip(params.tripId ?? "")?.trip.id;
  // After a reload the address names a review that is gone.
  const [[id, first]] = useState(
    () =>
      Object.entries(useOpenReviews.getState().byId).find(([key, open]) => open && key === params.reviewId) ??
      ([newId(), emptyReview(tripId)] as const),
  );
  const review = useOpenReviews(({ byId }) => byId[id]);
  const [text, setText] = useState("");
  const [isTouched, setTouched] = useState(false);
  const markSaved = useLeaveGuard(isTouched || text.trim() !== "");

  useEffect(() => {
    putReview(id, useOpenReviews.getState().byId[id] ?? first);
    return () => putReview(id, undefined);
  }, [id, first]);
  useFocusEffect(
    useCallback(() => {
      useOpenReviews.setState({ frontId: id });
      return () => useOpenReviews.setState(({ frontId }) => (frontId === id ? { frontId: undefined } : {}));
    }, [id]),
  );

  const change: ChangeReview = (edit) => {
    setTouched(true);
    reviewChanger(id)(edit);
  };
  return review?.sources.length ? (
    <ReviewPage review={review} change={change} onSaved={markSaved} />
  ) : (
    <HandOverPage tripId={tripId} text={text} onChangeText={setText} />
  );
}
