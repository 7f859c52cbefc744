import type { Settings } from "../records/settings";

export type LockSetting = NonNullable<Settings["lock"]>;

/** The parts of the app, as the lock sees them. */
export type Scope = "documents" | "trips" | "tickets";

const GUARDED: Record<LockSetting, Scope[]> = {
  nothing: [],
  documents: ["documents"],
  app: ["documents", "trips"],
};

/** The viewer, and the two addresses that only lead on to it. */
const TICKET_SCREENS = [
  "trips/[tripId]/tickets/[attachmentId]",
  "trips/[tripId]/events/[eventId]/ticket",
  "next",
];

export const lockSetting = ({ lock = "documents" }: Settings): LockSetting => lock;

export const guards = (setting: LockSetting, scope: Scope): boolean => GUARDED[setting].includes(scope);

/** `screen` is a route file's path. A new screen is thus guarded without being listed anywhere. */
export function scopeOf(screen: string): Scope {
  if (screen.split("/")[0] === "documents") return "documents";
  return TICKET_SCREENS.includes(screen) ? "tickets" : "trips";
}
