import { formatDuration } from "../../domain/format";
import { type Instant, MINUTE_MS } from "../../domain/time/dates";
import { stampAt, zoneCity } from "../../domain/time/zones";
import { Card, Divider } from "../../ui/card";
import { Column, Inline } from "../../ui/layout";
import { useFormat, useSurroundings } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { useNow } from "../shell/app-context";

const NO_TIME = "––:––";

function ZoneClock({ whose, zone, fireAt }: { whose: string; zone: string; fireAt?: Instant }) {
  const format = useFormat();
  const at = fireAt === undefined ? undefined : stampAt(fireAt, zone);
  const time = (at && format.time(at)) || NO_TIME;
  // With "PM" the largest type would wrap on a small phone.
  const variant = time.length > NO_TIME.length ? "title" : "display";
  return (
    <Column grow role="group" aria-label={whose}>
      <Text variant="label" color="muted">
        {whose}
      </Text>
      <Text variant={variant} tabular color={at ? "ink" : "muted"} maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
      <Text strong>{zoneCity(zone)}</Text>
      <Text variant="small" color="muted">
        {at ? format.day(at) : " "}
      </Text>
    </Column>
  );
}

function countdown(fireAt: Instant | undefined, now: Instant): string {
  if (fireAt === undefined) return "Choose when it fires";
  return fireAt > now
    ? `Fires in ${formatDuration(Math.max(fireAt - now, MINUTE_MS))}`
    : "That is in the past";
}

/** The moment that an alert fires, on the clocks at the event and on this device's. */
export function FirePreview({ fireAt, eventZone }: { fireAt?: Instant; eventZone: string }) {
  const now = useNow();
  return (
    <Card>
      <Inline gap="md" align="flex-start">
        <ZoneClock whose="At the event" zone={eventZone} fireAt={fireAt} />
        <ZoneClock whose="On this device" zone={useSurroundings().timeZone} fireAt={fireAt} />
      </Inline>
      <Divider />
      <Text variant="small" color={fireAt !== undefined && fireAt <= now ? "danger" : "muted"}>
        {countdown(fireAt, now)}
      </Text>
    </Card>
  );
}
