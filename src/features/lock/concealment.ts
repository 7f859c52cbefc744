import { useSegments } from "expo-router";
import { useEffect, useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";
import { lockOf } from "../../actions/lock/lock";
import { scopeOf } from "../../domain/lock/scope";
import { showError } from "../../ui/sheets/dialogs";
import { dismissLooseSheets, useOpenSheets } from "../../ui/sheets/present";
import { useApp } from "../shell/app-context";
import { useIsGuarded, useIsLocked, useLockState } from "./use-lock";

function withholdSheets(withheld: boolean): void {
  const sheets = useOpenSheets.getState();
  if (sheets.every((sheet) => Boolean(sheet.withheld) === withheld)) return;
  useOpenSheets.setState(
    sheets.map((sheet) => ({ ...sheet, withheld })),
    true,
  );
}

/** On locking, menus and questions close. Sheets that hold typed text or running work wait for the unlock. */
function useSheetsBehindLock(screen: string): void {
  const app = useApp();
  const isFrontLocked = useIsLocked(scopeOf(screen));
  const isAppLocked = useIsLocked("trips");
  const isAnythingLocked = useIsLocked("documents");

  useEffect(
    () =>
      lockOf(app).state.subscribe((now, before) => {
        if (now.isUnlocked || !before.isUnlocked) return;
        dismissLooseSheets();
      }),
    [app],
  );

  useLayoutEffect(() => {
    if (!isAnythingLocked) withholdSheets(false);
    if (!isFrontLocked) return;
    Keyboard.dismiss();
    withholdSheets(true);
    // A file that is shared to the locked app opens sheets of its own.
    return isAppLocked ? useOpenSheets.subscribe(() => withholdSheets(true)) : undefined;
  }, [isFrontLocked, isAppLocked, isAnythingLocked]);
}

/** Only while something private is in front, since on Android it also forbids screenshots. */
function useHiddenInAppSwitcher(screen: string): void {
  const { deviceLock } = useApp();
  const isAway = useLockState("isAway");
  const isUnlocked = useLockState("isUnlocked");
  const hasSheet = useOpenSheets((sheets) => sheets.length > 0);
  const mayNameDocuments = useIsGuarded("documents") && isUnlocked && (hasSheet || screen === "search");
  const isPrivate = useIsGuarded(scopeOf(screen)) || mayNameDocuments;
  const [isHidden, setHidden] = useState(isPrivate);
  // Leaving locks the app, which must not uncover it just as the system takes its picture.
  if (!isAway && isHidden !== isPrivate) setHidden(isPrivate);

  useEffect(() => {
    if (!isHidden) return;
    const hide = (hidden: boolean) => void deviceLock?.hideInAppSwitcher(hidden).catch(showError);
    hide(true);
    return () => hide(false);
  }, [deviceLock, isHidden]);
}

/** Covers what lies outside the screens: the sheets, and the app's picture in the app switcher. */
export function Concealment() {
  const screen = useSegments().join("/");
  useSheetsBehindLock(screen);
  useHiddenInAppSwitcher(screen);
  return null;
}
