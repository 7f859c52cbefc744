import { router } from "expo-router";
import { useState } from "react";
import type { AppContext } from "../../actions/app-context";
import { repeatTrip } from "../../actions/trips/repeat-trip";
import { NOT_A_DATE } from "../../domain/form-rules";
import type { Trip } from "../../domain/records/trip";
import { routes } from "../../domain/routes";
import { addDays, daysBetween, type IsoDate, isIsoDate } from "../../domain/time/dates";
import { parseComingDate } from "../../domain/time/typed";
import { Button } from "../../ui/button";
import { DateField } from "../../ui/fields/date-time-fields";
import { SubmitOnEnter } from "../../ui/fields/text-field";
import { presentSheet } from "../../ui/sheets/present";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";

function NewStart({ trip, onChoose }: { trip: Trip; onChoose(date: IsoDate): void }) {
  const format = useFormat();
  const [date, setDate] = useState("");
  const [wasPressed, setPressed] = useState(false);
  const range = isIsoDate(date)
    ? format.dateRange(date, addDays(date, daysBetween(trip.startDate, trip.endDate)))
    : undefined;
  const submit = () => (range ? onChoose(date) : setPressed(true));
  return (
    <SubmitOnEnter value={submit}>
      <Text>The same plan on new dates, without the old tickets, references and costs.</Text>
      <DateField
        label="New start date"
        read={parseComingDate}
        value={date}
        onChange={setDate}
        hint={range}
        error={wasPressed && !range ? NOT_A_DATE : undefined}
      />
      <Button label="Repeat trip" onPress={submit} />
    </SubmitOnEnter>
  );
}

export async function repeatFlow(app: AppContext, trip: Trip): Promise<void> {
  const startDate = await presentSheet<IsoDate>(
    { title: `Repeat ${trip.destination}`, sticky: true },
    (close) => <NewStart trip={trip} onChoose={close} />,
  );
  if (startDate) router.push(routes.trip(await repeatTrip(app, trip.id, startDate)));
}
