import { SNOOZE_MS } from "../../domain/backup/reminder";
import type { Needs } from "../app-context";

const SNOOZED_AT_KEY = "backup-reminder-snoozed-at";

export const snoozeReminder = ({ keyValues, clock }: Needs<"keyValues" | "clock">): Promise<void> =>
  keyValues.set(SNOOZED_AT_KEY, String(clock.now()));

export const isReminderSnoozed = async ({
  keyValues,
  clock,
}: Needs<"keyValues" | "clock">): Promise<boolean> =>
  Math.abs(clock.now() - Number(await keyValues.get(SNOOZED_AT_KEY))) < SNOOZE_MS;
