import { type ReactNode, useEffect, useMemo, useState } from "react";
import type { AppContext } from "../../actions/app-context";
import { deviceZone } from "../../actions/device-time";
import { createFormat } from "../../domain/format";
import { MINUTE_MS } from "../../domain/time/dates";
import { dateAt } from "../../domain/time/zones";
import { type Surroundings, SurroundingsContext } from "../../ui/surroundings";
import { AppHandle, NowContext } from "./app-context";

/** The parts of the interface that each platform draws or does in its own way. */
export type PlatformUi = Pick<Surroundings, "PickerButton" | "guardTab" | "wayfinding">;

const readMoment = (app: AppContext) => ({
  ...app.device.region(),
  timeZone: deviceZone(app),
  now: app.clock.now(),
});

function useMoment(app: AppContext) {
  const [moment, setMoment] = useState(() => readMoment(app));
  useEffect(() => {
    const timer = setTimeout(() => setMoment(readMoment(app)), MINUTE_MS - (moment.now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [app, moment]);
  useEffect(() => app.device.onForegroundChange(() => setMoment(readMoment(app))), [app]);
  return moment;
}

export function AppProvider({ app, ui, children }: { app: AppContext; ui: PlatformUi; children: ReactNode }) {
  const { now, timeZone, locale, uses24HourClock } = useMoment(app);
  const today = dateAt(now, timeZone);
  const format = useMemo(() => createFormat({ locale, uses24HourClock }), [locale, uses24HourClock]);
  const surroundings = useMemo(() => ({ ...ui, format, timeZone, today }), [ui, format, timeZone, today]);
  return (
    <AppHandle value={app}>
      <SurroundingsContext value={surroundings}>
        <NowContext value={now}>{children}</NowContext>
      </SurroundingsContext>
    </AppHandle>
  );
}
