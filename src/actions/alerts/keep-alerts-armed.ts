import { wantedReminders } from "../../domain/alerts/plan";
import type { Library } from "../../domain/records/library";
import { reasonOf } from "../../domain/refusal";
import { type Instant, MINUTE_MS } from "../../domain/time/dates";
import type { Permission } from "../../ports/notifications";
import { type AlertNeeds, type ArmedHere, reconcile } from "./reconcile";

// While the app stays open, waiting alerts must move up and a failure be tried again.
const RECHECK_MS = 5 * MINUTE_MS;

export interface AlertStatus {
  /** Unset until it has been read. */
  permission?: Permission;
  /** Why the last run could not do all it had to. */
  failure?: string;
}

export interface AlertKeeper {
  /** Resolves after a run that began later than this call. It reports failures, and never rejects. */
  check(): Promise<void>;
  askPermission(): Promise<Permission>;
  stop(): void;
}

function gainedReminder(before: Library, after: Library, now: Instant): boolean {
  const known = new Set(wantedReminders(before, now).map(({ id }) => id));
  return wantedReminders(after, now).some(({ id, fireAt }) => fireAt > now && !known.has(id));
}

/** Reconciles at once, after every commit and on every return to the foreground, until stopped. */
export function keepAlertsArmed(app: AlertNeeds, report: (status: AlertStatus) => void): AlertKeeper {
  const { store, clock, device, notifications } = app;
  let armedHere: ArmedHere = new Map();
  let seen = store.library();
  let hasAsked = false;
  let isStopped = false;
  let lastRun = Promise.resolve();
  let isQueued = false;

  async function askPermission(): Promise<Permission> {
    hasAsked = true;
    return notifications.requestPermission().finally(check);
  }

  function askAtFirstAlert(permission: Permission): void {
    const before = seen;
    seen = store.library();
    if (permission !== "undetermined" || hasAsked || !gainedReminder(before, seen, clock.now())) return;
    // Not awaited, since a prompt may stay unanswered for good.
    askPermission().catch((error) => report({ permission, failure: reasonOf(error) }));
  }

  async function run(): Promise<void> {
    isQueued = false;
    if (isStopped) return;
    const status: AlertStatus = {};
    try {
      status.permission = await notifications.permission();
      askAtFirstAlert(status.permission);
      await reconcile(app, status.permission, armedHere);
    } catch (error) {
      status.failure = reasonOf(error);
    }
    report(status);
  }

  function check(): Promise<void> {
    if (!isQueued) lastRun = lastRun.then(run);
    isQueued = true;
    return lastRun;
  }

  const timer = setInterval(check, RECHECK_MS);
  const subscriptions = [
    store.subscribe(check),
    notifications.onPermissionChange?.(check),
    device.onForegroundChange((inForeground) => {
      if (!inForeground) return;
      // Exact alarms may have been allowed meanwhile, or the clock set, and neither re-arms anything.
      armedHere = new Map();
      void check();
    }),
  ];
  void check();
  return {
    check,
    askPermission,
    stop() {
      isStopped = true;
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe?.();
    },
  };
}
