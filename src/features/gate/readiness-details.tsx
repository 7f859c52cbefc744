import { useState } from "react";
import { setTicketElsewhere } from "../../actions/gate/edit-tickets";
import { categoryOf } from "../../domain/events/category";
import { readinessOf, type TicketState } from "../../domain/gate/readiness";
import { plural } from "../../domain/plural";
import { routes } from "../../domain/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { EventIcon } from "../../ui/event-icon";
import { Row, SwitchRow } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { useFormat } from "../../ui/surroundings";
import { useApp, useNow, useTrip } from "../shell/app-context";

const STATE_NAMES: Record<TicketState, string> = {
  missing: "No ticket",
  unreadable: "Its file cannot be shown",
  unissued: "No boarding pass",
  link: "Only a link",
  elsewhere: "In another app",
  stored: "On this device",
};
const EVENTS_AT_A_TIME = 20;

export function ReadinessDetails({ tripId, onOpen }: { tripId: string; onOpen(route: string): void }) {
  const app = useApp();
  const now = useNow();
  const format = useFormat();
  const record = useTrip(tripId);
  const [shownCount, setShownCount] = useState(EVENTS_AT_A_TIME);
  if (!record) return null;
  const { tickets, blockedAlerts } = readinessOf(record, now);
  const unstored = tickets.filter(({ state }) => state !== "stored");
  const storedCount = tickets.length - unstored.length;
  const { openSettings } = app.notifications;
  return (
    <>
      {storedCount > 0 && (
        <Banner tone="success" title={`Tickets for ${plural(storedCount, "event")} are on this device`} />
      )}
      {blockedAlerts > 0 && (
        <Banner
          tone="warning"
          title={`${plural(blockedAlerts, "alert")} cannot fire`}
          detail="Allow notifications for this app."
          action={openSettings && { label: "Open settings", onPress: () => attempt(openSettings) }}
        />
      )}
      {unstored.slice(0, shownCount).map(({ event, state }) => (
        <RowGroup key={event.id}>
          <Row
            leading={<EventIcon category={categoryOf(event)} />}
            title={event.title}
            subtitle={`${format.day(event.startAt)} · ${STATE_NAMES[state]}`}
            onPress={() => onOpen(routes.event(tripId, event.id))}
          />
          <SwitchRow
            title="Held in another app"
            aria-label={`Held in another app: ${event.title}`}
            value={state === "elsewhere"}
            onChange={(isElsewhere) => attempt(() => setTicketElsewhere(app, event, isElsewhere))}
          />
        </RowGroup>
      ))}
      {unstored.length > shownCount && (
        <Button
          kind="secondary"
          label="Show more"
          onPress={() => setShownCount(shownCount + EVENTS_AT_A_TIME)}
        />
      )}
    </>
  );
}
