import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { dateOf, timeOf, wallMs } from "../../src/domain/time/dates";
import { Button } from "../../src/ui/button";
import { showError } from "../../src/ui/sheets/dialogs";
import { presentSheet } from "../../src/ui/sheets/present";
import type { PickerButtonProps } from "../../src/ui/surroundings";
import { Tappable } from "../../src/ui/tappable";
import { TAP_SIZE, useColors } from "../../src/ui/theme";
import { phoneRegion } from "./region";

type Mode = PickerButtonProps["mode"];

// The pickers deal in instants. In UTC no day shifts and no hour is skipped, wherever the phone is.
const PICKER_ZONE = "UTC";
const ANY_DAY = "2000-01-01";

const toMoment = (mode: Mode, value: string): Date =>
  new Date(wallMs(mode === "date" ? `${value}T12:00` : `${ANY_DAY}T${value}`));

const fromMoment = (mode: Mode, moment: Date): string =>
  (mode === "date" ? dateOf : timeOf)(moment.toISOString()) ?? "";

function IosPicker({ mode, opensAt, onDone }: { mode: Mode; opensAt: Date; onDone(moment: Date): void }) {
  const [moment, setMoment] = useState(opensAt);
  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={moment}
        timeZoneName={PICKER_ZONE}
        accentColor={useColors().accent}
        onValueChange={(_event, chosen) => setMoment(chosen)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onDone(moment)} />
    </>
  );
}

function askMoment(mode: Mode, title: string, opensAt: Date): Promise<Date | undefined> {
  if (Platform.OS === "ios") {
    return presentSheet({ title }, (close) => <IosPicker mode={mode} opensAt={opensAt} onDone={close} />);
  }
  Keyboard.dismiss();
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value: opensAt,
      timeZoneName: PICKER_ZONE,
      is24Hour: phoneRegion().uses24HourClock,
      onValueChange: (_event, chosen) => resolve(chosen),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  );
}

export function PickerButton({ mode, label, value, onPick, children }: PickerButtonProps) {
  const pick = () =>
    askMoment(mode, label, toMoment(mode, value)).then(
      (moment) => moment && onPick(fromMoment(mode, moment)),
      showError,
    );
  return (
    <Tappable aria-label={label} onPress={pick} style={styles.button}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TAP_SIZE, height: TAP_SIZE, alignItems: "center", justifyContent: "center" },
  picker: { alignSelf: "center" },
});
