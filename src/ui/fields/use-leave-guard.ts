import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { confirm } from "../sheets/dialogs";
import { type TabGuard, useSurroundings } from "../surroundings";

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: "Discard changes?",
    message: "What you entered here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });

/** Asks before a screen with unsaved edits is left. Call the returned function once they are saved. */
export function useLeaveGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const { guardTab } = useSurroundings();
  const isSaved = useRef(false);
  const tabGuard = useRef<TabGuard>(undefined);
  usePreventRemove(hasEdits, async ({ data }) => {
    const mayLeave = isSaved.current || (await confirmDiscard());
    if (mayLeave) navigation.dispatch(data.action);
    else tabGuard.current?.stay();
  });
  useEffect(() => {
    tabGuard.current = hasEdits ? guardTab?.() : undefined;
    return tabGuard.current?.release;
  }, [hasEdits, guardTab]);
  return () => {
    isSaved.current = true;
  };
}
