import type { AlertForm } from "../../domain/alerts/alert-form";
import { momentName } from "../../domain/alerts/wording";
import { isStay } from "../../domain/events/category";
import type { TripEvent } from "../../domain/records/event";
import { hasTime } from "../../domain/time/dates";
import { ChoiceChips } from "../../ui/chips";
import { Text } from "../../ui/text";

type Mode = Pick<AlertForm, "mode" | "beforeEnd">;

/** What the alert's time is counted from. Only an end that has a time can be counted back from. */
export function ModeChips({
  event,
  form,
  onChange,
}: {
  event: TripEvent;
  form: Mode;
  onChange(mode: Mode): void;
}) {
  const offersEnd = (isStay(event) || form.beforeEnd) && hasTime(event.endAt ?? "");
  const ends = [...(hasTime(event.startAt) ? ["start"] : []), ...(offersEnd ? ["end"] : [])];
  if (ends.length === 0)
    return (
      <Text variant="small" color="muted">
        This event has no time to count back from, so its alerts are set for a date and time.
      </Text>
    );
  return (
    <ChoiceChips
      label="When"
      options={[
        ...ends.map((value) => ({
          value,
          label: `Before ${momentName(event, value === "end").toLowerCase()}`,
        })),
        { value: "absolute", label: "At a set time" },
      ]}
      value={form.mode === "absolute" ? "absolute" : form.beforeEnd ? "end" : "start"}
      onChange={(value) =>
        onChange({ mode: value === "absolute" ? value : "offset", beforeEnd: value === "end" })
      }
    />
  );
}
