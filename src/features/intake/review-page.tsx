import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { planContext } from "../../actions/intake/plan-context";
import { saveReview } from "../../actions/intake/save-review";
import { changesAnything, planReview, type TripPlan } from "../../domain/intake/plan";
import { confirmLabel, describePlans } from "../../domain/intake/plan-wording";
import type { Review } from "../../domain/intake/review";
import { routes } from "../../domain/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { showMessage } from "../../ui/sheets/dialogs";
import { withProgress } from "../../ui/sheets/progress";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { toast } from "../../ui/toast";
import { useApp, useLibrary } from "../shell/app-context";
import { AiOffer } from "./ai-offer";
import { ItemCard } from "./item-card";
import { LooseFile } from "./loose-file";
import type { ChangeReview } from "./open-reviews";
import { editNewTrip, TripChoice } from "./trip-choice";

interface ReviewPageProps {
  review: Review;
  change: ChangeReview;
  onSaved(): void;
}

function planRows(plan: TripPlan, plans: TripPlan[], change: ChangeReview): ReactElement[] {
  const isOnlyCancelled =
    plan.looseFiles.length === 0 && plan.steps.every(({ item }) => item.finding.cancelled);
  return [
    ...(plan.stored || !isOnlyCancelled
      ? [<TripChoice key={`trip ${plan.tripId}`} plan={plan} plans={plans} change={change} />]
      : []),
    ...plan.steps.map((step) => <ItemCard key={step.item.id} step={step} change={change} />),
    ...plan.looseFiles.map((entry) => <LooseFile key={entry.id} entry={entry} plan={plan} change={change} />),
  ];
}

function rowsOf(review: Review, plans: TripPlan[], change: ChangeReview): ReactElement[] {
  const problems = review.sources
    .filter((source) => source.problems.length > 0)
    .map(({ id, name, problems }) => (
      <Banner key={`problem ${id}`} tone="warning" title={name} detail={problems.join(" ")} />
    ));
  const ai = <AiOffer key="ai" review={review} change={change} />;
  const planned = plans.flatMap((plan) => planRows(plan, plans, change));
  if (review.items.length > 0) return [...problems, ...planned, ai];
  const nothing = (
    <Banner
      key="nothing"
      icon={SearchX}
      title="No booking found"
      detail="You can still keep it with a trip."
    />
  );
  return [nothing, ...problems, ai, ...planned];
}

export function ReviewPage({ review, change, onSaved }: ReviewPageProps) {
  const app = useApp();
  const trips = useLibrary((library) => library.trips);
  const plans = useMemo(() => planReview(review, planContext(app, trips)), [app, review, trips]);
  const effective = plans.filter(changesAnything);

  function leaveFor([first, second]: TripPlan[]) {
    onSaved();
    if (!first || second || first.tripId === review.tripId)
      goBack(review.tripId && routes.trip(review.tripId));
    else
      router.replace(first.steps.length > 0 ? routes.trip(first.tripId) : routes.tripDocuments(first.tripId));
  }

  async function confirm() {
    if (effective.length === 0) return leaveFor(plans.filter(({ stored }) => stored));
    let named = review;
    // Only files without a booking say nothing of where a new trip goes.
    for (const plan of effective.filter(({ details }) => !details.destination)) {
      const edited = await editNewTrip(plan);
      if (!edited) return;
      named = edited(named);
      change(edited);
    }
    const saved = await withProgress("Saving", (task) => saveReview(app, named, task));
    if (!saved) return;
    leaveFor(saved.plans);
    if (saved.notices.length === 0) toast(`Saved: ${describePlans(saved.plans)}`);
    else await showMessage("Saved, but check your alerts", saved.notices.join(" "));
  }

  return (
    <Page
      title="Review"
      scroll={false}
      footer={
        <>
          <Text variant="small" color="muted" align="center" style={styles.summary}>
            {describePlans(effective, { withFlags: true }) || "Nothing new to save"}
          </Text>
          <Button grow label={confirmLabel(effective)} onPress={confirm} />
        </>
      }
    >
      <FlatList
        data={rowsOf(review, plans, change)}
        keyExtractor={({ key }) => key ?? ""}
        renderItem={({ item }) => item}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  summary: { width: "100%" },
});
