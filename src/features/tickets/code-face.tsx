import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CodeDrawing } from "../../domain/tickets/barcode";
import { gateFacts } from "../../domain/tickets/facts";
import type { Ticket } from "../../domain/tickets/ticket";
import type { WalletPass } from "../../domain/tickets/wallet-pass";
import { Column } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { FittedText, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { CodePicture } from "./code-picture";
import { FactGrid } from "./fact-grid";
import { PassFront } from "./pass-front";
import { turnedIf } from "./rotation";

/** Wider than any phone. On a tablet a larger code would not fit a scanner's window. */
const WIDEST_CODE = 480;
/** The title, the name or a pass's header, and the buttons. Measuring them instead would cost a frame. */
const HEIGHT_AROUND_CODE = 256;
const LEAST_CODE_HEIGHT = 120;

interface CodeFaceProps {
  ticket: Ticket;
  drawing: CodeDrawing;
  pass?: WalletPass;
  zone: string;
  isTurned: boolean;
}

function WhoAndWhen({ ticket: { event, label, traveler } }: { ticket: Ticket }) {
  const format = useFormat();
  const legs = label?.legs?.map(({ number = "", from = "", to = "" }) => `${number} ${from} → ${to}`.trim());
  const occasion = event ? format.longDate(event.startAt) : legs?.join(", ");
  return (
    <FittedText>
      <Column style={styles.words}>
        {traveler ? (
          <Text variant="title" numberOfLines={2}>
            {traveler}
          </Text>
        ) : null}
        {occasion ? (
          <Text color="muted" numberOfLines={2}>
            {occasion}
          </Text>
        ) : null}
      </Column>
    </FittedText>
  );
}

/** The code lies over the middle of the screen either way up, since that is where scanners start to look. */
export function CodeFace({ ticket, drawing, pass, zone, isTurned }: CodeFaceProps) {
  const format = useFormat();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const code = (
    <CodePicture
      drawing={drawing}
      maxWidth={Math.min(width, WIDEST_CODE)}
      maxHeight={Math.max(height - top - bottom - HEIGHT_AROUND_CODE, LEAST_CODE_HEIGHT)}
    />
  );
  return (
    <ScrollView tabIndex={0} style={turnedIf(isTurned)} contentContainerStyle={styles.face}>
      {pass && (
        <PassFront pass={pass} zone={zone}>
          {code}
        </PassFront>
      )}
      <WhoAndWhen ticket={ticket} />
      {!pass && code}
      <Column style={styles.words}>
        <FactGrid facts={gateFacts(ticket.event, ticket.seat, format)} variant="display" />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: "center", gap: space.md, paddingBottom: space.sm },
  words: { paddingHorizontal: space.lg },
});
