import { type } from "arktype";
import { startOf } from "../events/span";
import { formRules } from "../form-rules";
import type { TripEvent } from "../records/event";
import type { Instant } from "../time/dates";
import { MomentInput, momentInput, momentOf, momentProblem } from "../time/moment-input";
import { stampAt } from "../time/zones";
import { type AlertTiming, anchorOf, fireInstant } from "./alert-time";
import { ALERT_PASSED } from "./event-alerts";
import { OffsetInput, offsetInput, readOffset } from "./offset-input";

const Fields = type({
  mode: "'offset' | 'absolute'",
  offset: OffsetInput,
  beforeEnd: "boolean",
  moment: MomentInput,
});
export type AlertForm = typeof Fields.infer;

/** Both ways of setting the time are filled in, so that switching starts from something sensible. */
export function alertForm(timing: AlertTiming, event: TripEvent, defaultOffsetMinutes: number): AlertForm {
  const fireAt = fireInstant(timing, event);
  const zone = timing.timeZone;
  return {
    mode: fireAt === undefined ? "absolute" : timing.mode,
    offset: offsetInput(timing.offsetMinutes ?? defaultOffsetMinutes),
    beforeEnd: timing.beforeEnd ?? false,
    moment: momentInput(fireAt === undefined ? startOf(event) : { at: stampAt(fireAt, zone), zone }),
  };
}

/** There is no `fireAt` while the form names no one instant. */
export function readAlertForm(form: AlertForm, event: TripEvent): { timing: AlertTiming; fireAt?: Instant } {
  const timing = form.mode === "offset" ? offsetTiming(form, event) : absoluteTiming(form);
  return { timing, fireAt: fireInstant(timing, event) };
}

function offsetTiming(form: AlertForm, event: TripEvent): AlertTiming {
  return {
    mode: "offset",
    offsetMinutes: readOffset(form.offset).minutes,
    ...(form.beforeEnd && { beforeEnd: true }),
    timeZone: anchorOf(form, event)?.zone ?? event.startTimeZone,
  };
}

function absoluteTiming({ moment }: AlertForm): AlertTiming {
  return {
    mode: "absolute",
    absoluteAt: moment.time ? momentOf(moment)?.at : undefined,
    timeZone: moment.zone,
  };
}

/** `now` is read when the form is checked, which may be long after it was opened. */
export const alertFormRules = (event: TripEvent, now: () => Instant) =>
  Fields.narrow(
    formRules((form) => {
      const { fireAt } = readAlertForm(form, event);
      const passed = fireAt !== undefined && fireAt <= now() && ALERT_PASSED;
      if (form.mode === "offset") return { offset: readOffset(form.offset).problem ?? passed };
      return {
        moment: momentProblem(form.moment) ?? (form.moment.time ? passed : "Enter a time, such as 14:30"),
      };
    }),
  );
