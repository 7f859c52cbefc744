import { changeLockSetting } from "../../actions/lock/guarded";
import { type LockSetting, lockSetting } from "../../domain/lock/scope";
import { RowGroup, Section } from "../../ui/card";
import { CheckRow } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { Text } from "../../ui/text";
import { useApp, useLibrary } from "../shell/app-context";
import { useLockState } from "./use-lock";

const CHOICES: { setting: LockSetting; title: string; subtitle: string }[] = [
  { setting: "documents", title: "My documents", subtitle: "Also backups, and deleting all data" },
  { setting: "app", title: "The whole app", subtitle: "Your next ticket still opens at once" },
  { setting: "nothing", title: "Nothing", subtitle: "Whoever holds the unlocked phone sees everything" },
];

/** Says why there is no lock on this device, if there is none. */
export function NoLockNote() {
  const { deviceLock } = useApp();
  if (useLockState("hasScreenLock")) return null;
  return (
    <Text variant="small" color="muted">
      {deviceLock
        ? "This phone has no screen lock. Set one in its settings to lock My documents."
        : "The browser app has no lock: whoever uses this browser can open My documents."}
    </Text>
  );
}

export function LockSettings() {
  const app = useApp();
  const current = useLibrary(({ settings }) => lockSetting(settings));
  return (
    <Section title="Lock">
      {useLockState("hasScreenLock") && (
        <RowGroup>
          {CHOICES.map(({ setting, ...wording }) => (
            <CheckRow
              key={setting}
              {...wording}
              role="radio"
              value={setting === current}
              onChange={() => attempt(() => changeLockSetting(app, setting))}
            />
          ))}
        </RowGroup>
      )}
      <NoLockNote />
    </Section>
  );
}
