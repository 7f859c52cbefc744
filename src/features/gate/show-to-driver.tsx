import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { keepScreenBright } from "../../actions/gate/bright-screen";
import { signFontSize, signsOf } from "../../domain/gate/signs";
import type { TripEvent } from "../../domain/records/event";
import { ChoiceChips } from "../../ui/chips";
import { Column } from "../../ui/layout";
import { presentSheet } from "../../ui/sheets/present";
import { FittedText, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { RotateButton, turnedIf } from "../tickets/rotation";

const WIDEST_SIGN = 480;
const LINE_SPACING = 1.2;

function DriverSign({ event }: { event: TripEvent }) {
  const app = useApp();
  const [signs] = useState(() => signsOf(event));
  const [sign, setSign] = useState(signs[0]);
  const [isTurned, setTurned] = useState(false);
  const width = Math.min(useWindowDimensions().width - 2 * space.lg, WIDEST_SIGN);
  const fontSize = signFontSize(sign.text, width);
  useEffect(() => keepScreenBright(app), [app]);
  return (
    <FittedText>
      <Column grow gap="md" style={styles.sheet}>
        {signs.length > 1 && (
          <ChoiceChips
            label="What to show"
            options={signs.map((value) => ({ value, label: value.label }))}
            value={sign}
            onChange={setSign}
          />
        )}
        <ScrollView tabIndex={0} style={turnedIf(isTurned)} contentContainerStyle={styles.sign}>
          {sign.heading ? (
            <Text variant="title" color="muted" align="center" numberOfLines={3}>
              {sign.heading}
            </Text>
          ) : null}
          <Text
            variant="display"
            align="center"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_SPACING }}
          >
            {sign.text}
          </Text>
        </ScrollView>
        <Column>
          <RotateButton onPress={() => setTurned(!isTurned)} />
        </Column>
      </Column>
    </FittedText>
  );
}

/** An event's address or booking reference, large enough to read from the front seat. */
export const showToDriver = (event: TripEvent): Promise<unknown> =>
  presentSheet({ title: "Show to driver", tall: true }, () => <DriverSign event={event} />);

const styles = StyleSheet.create({
  sheet: { padding: space.lg, paddingTop: 0 },
  sign: { flexGrow: 1, justifyContent: "center", gap: space.md },
});
