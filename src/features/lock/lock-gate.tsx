import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import type { Scope } from "../../domain/lock/scope";
import { Column } from "../../ui/layout";
import { LockedApp, LockedDocuments } from "./locked-screens";
import { useIsLocked } from "./use-lock";

/** A screen does not start before it is unlocked. Locked again, it is only hidden, so a form keeps its text. */
export function LockGate({ scope, children }: { scope: Scope; children: ReactNode }) {
  const isLocked = useIsLocked(scope);
  const [hasOpened, setOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setOpened(true);
  return (
    <>
      <Column grow collapsable={false} aria-hidden={isLocked} style={isLocked && styles.hidden}>
        {hasOpened && children}
      </Column>
      {isLocked && (scope === "documents" ? <LockedDocuments /> : <LockedApp />)}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
