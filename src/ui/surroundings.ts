import { type ComponentType, createContext, type ReactNode, use } from "react";
import type { Format } from "../domain/format";
import type { IsoDate } from "../domain/time/dates";

export interface PickerButtonProps {
  mode: "date" | "time";
  label: string;
  /** Where the picker opens: `2027-05-10` or `08:00`. */
  value: string;
  onPick(value: string): void;
  /** The icon. */
  children: ReactNode;
}

/** Makes a browser ask before its tab is closed or reloaded. */
export interface TabGuard {
  /** The traveler chose not to leave after all. */
  stay(): void;
  release(): void;
}

/** Names the browser's tab and moves its focus. A phone's own navigation tells where the traveler is. */
export interface Wayfinding {
  enterScreen(title: string): void;
  leaveSheet(): void;
}

/** What fields and screens need to know of the device, refreshed whenever the app comes to the front. */
export interface Surroundings {
  format: Format;
  timeZone: string;
  today: IsoDate;
  /** A 44-point button that opens the platform's own date or time picker. */
  PickerButton: ComponentType<PickerButtonProps>;
  guardTab?(): TabGuard;
  wayfinding?: Wayfinding;
}

export const SurroundingsContext = createContext<Surroundings | undefined>(undefined);

export function useSurroundings(): Surroundings {
  const surroundings = use(SurroundingsContext);
  if (!surroundings) throw new Error("No SurroundingsContext above this component");
  return surroundings;
}

export const useFormat = (): Format => useSurroundings().format;
