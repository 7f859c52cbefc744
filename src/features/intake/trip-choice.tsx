import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { changedFields } from "../../domain/changes";
import { fold } from "../../domain/fold";
import { newId } from "../../domain/ids";
import type { TripPlan } from "../../domain/intake/plan";
import { type Review, withEntriesChanged, withTripEdits } from "../../domain/intake/review";
import { daysBetween } from "../../domain/time/dates";
import { type TripDetails, tripDetails, tripForm } from "../../domain/trips/trip-form";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Inline } from "../../ui/layout";
import { pickBySearch } from "../../ui/sheets/search-sheet";
import { useFormat } from "../../ui/surroundings";
import { Heading, Text } from "../../ui/text";
import { radius, space } from "../../ui/theme";
import { useLibrary } from "../shell/app-context";
import { Cover, useCoverUri } from "../trips/trip-cover";
import { editTripForm } from "./form-sheets";
import type { ChangeReview } from "./open-reviews";

const sentTo = (tripId: string, { steps, looseFiles }: TripPlan, review: Review) =>
  withEntriesChanged(review, [...steps.map(({ item }) => item), ...looseFiles], { tripId });

/** Resolves to how the review changes, or to nothing when the form is left. */
export async function editNewTrip(plan: TripPlan) {
  const { tripId, details } = plan;
  const initial = tripForm(details);
  const form = await editTripForm(initial);
  if (!form) return undefined;
  const edits = changedFields(tripDetails(initial), tripDetails(form));
  // One date that follows the events could pass the other that does not.
  const dates = (edits.startDate ?? edits.endDate) && { startDate: form.startDate, endDate: form.endDate };
  return (review: Review) => withTripEdits(sentTo(tripId, plan, review), tripId, { ...edits, ...dates });
}

interface TripChoiceProps {
  plan: TripPlan;
  /** With those for the review's other trips. */
  plans: TripPlan[];
  change: ChangeReview;
}

/** The trip that the items below it go to. */
export function TripChoice({ plan, plans, change }: TripChoiceProps) {
  const format = useFormat();
  const trips = useLibrary((library) => library.trips);
  const { stored, details } = plan;
  const datesOf = ({ startDate, endDate }: TripDetails) => format.dateRange(startDate, endDate);

  async function edit() {
    const edited = await editNewTrip(plan);
    if (edited) change(edited);
  }

  async function chooseAnother() {
    const distance = ({ startDate }: TripDetails) => Math.abs(daysBetween(startDate, details.startDate));
    const unsaved = plans
      .filter((other) => !other.stored)
      .map((other) => ({ ...other.details, id: other.tripId }));
    const others = [...unsaved, ...trips.map(({ trip }) => trip)]
      .filter(({ id }) => id !== plan.tripId)
      .sort((a, b) => distance(a) - distance(b));
    const fresh = { ...details, id: stored ? newId() : plan.tripId, destination: "New trip" };
    const chosen = await pickBySearch({
      title: "Choose a trip",
      label: "Destination",
      find: (query) =>
        [fresh, ...others].filter(({ destination }) => fold(destination).includes(fold(query.trim()))),
      describe: (trip) => ({
        key: trip.id,
        title: trip.destination,
        subtitle: trip === fresh ? undefined : datesOf(trip),
      }),
    });
    if (chosen) change((review) => sentTo(chosen.id, plan, review));
  }

  const formerDates = stored && datesOf(stored.trip) !== datesOf(details) && datesOf(stored.trip);
  return (
    <RowGroup>
      <View style={styles.picture}>
        <Cover uri={useCoverUri(stored)} name={details.destination} />
        <Text variant="label" color="onPicture">
          {stored ? "Your trip" : "New trip"}
        </Text>
        <Heading variant="title" color="onPicture" numberOfLines={2}>
          {details.destination || "Where to?"}
        </Heading>
        <Text color="onPicture">{datesOf(details)}</Text>
        {formerDates ? (
          <Text variant="small" color="onPicture">
            Extended from {formerDates}
          </Text>
        ) : null}
      </View>
      <Inline wrap spread style={styles.buttons}>
        {!stored && <Button kind="plain" icon={Pencil} label="Edit trip" onPress={edit} />}
        {trips.length + plans.length > 1 && (
          <Button kind="plain" icon={ArrowLeftRight} label="Change trip" onPress={chooseAnother} />
        )}
      </Inline>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  picture: {
    padding: space.lg,
    overflow: "hidden",
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: "black",
  },
  buttons: { paddingHorizontal: space.sm },
});
