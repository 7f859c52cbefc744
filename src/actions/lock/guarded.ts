import { isEmpty } from "../../domain/backup/contents";
import { guards, type LockSetting, lockSetting } from "../../domain/lock/scope";
import type { Needs } from "../app-context";
import { changeSettings } from "../change-settings";
import { lockOf } from "./lock";

type Guard = Needs<"store" | "device" | "clock" | "deviceLock">;

/** A damaged record, or a file whose record is lost, may be a passport. */
const mayHoldDocuments = async ({ store }: Guard) =>
  !isEmpty({ trips: [], vault: store.library().vault }) ||
  store.damaged().length > 0 ||
  (await store.unknownFiles()).length > 0;

/** Asked before whatever would hand out, uncover or destroy My documents. */
export async function mayTouchVault(app: Guard, reason: string): Promise<boolean> {
  if (!app.deviceLock || !guards(lockSetting(app.store.library().settings), "documents")) return true;
  return !(await mayHoldDocuments(app)) || lockOf(app).unlock(reason);
}

/** It always asks, since whoever was handed the unlocked phone could otherwise turn the lock off for good. */
export async function changeLockSetting(app: Guard, lock: LockSetting): Promise<void> {
  if (lock === lockSetting(app.store.library().settings)) return;
  if (await lockOf(app).ask("Change the lock")) await changeSettings(app, { lock });
}
