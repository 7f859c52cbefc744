import { useStore } from "zustand";
import { type LockState, lockOf } from "../../actions/lock/lock";
import { guards, lockSetting, type Scope } from "../../domain/lock/scope";
import { useApp, useLibrary } from "../shell/app-context";

export const useLockState = (name: keyof LockState): boolean =>
  useStore(lockOf(useApp()).state, (state) => state[name]);

/** Whether the lock applies there, open or not. */
export function useIsGuarded(scope: Scope): boolean {
  const hasScreenLock = useLockState("hasScreenLock");
  return useLibrary(({ settings }) => guards(lockSetting(settings), scope)) && hasScreenLock;
}

export function useIsLocked(scope: Scope): boolean {
  const isUnlocked = useLockState("isUnlocked");
  return useIsGuarded(scope) && !isUnlocked;
}
