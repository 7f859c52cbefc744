import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CodeDrawing } from "../../domain/tickets/barcode";
import { gateFacts } from "../../domain/tickets/facts";
import type { Ticket } from "../../domain/tickets/ticket";
import type { WalletPass } from "../../domain/tickets/wallet-pass";
import { Column } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { CodePicture } from "./code-picture";
import { FactGrid } from "./fact-grid";
import { PassFront } from "./pass-front";
import { turnedIf } from "./rotation";

/** Wider than any phone. On a tablet a larger code would not fit a scanner's window. */
const WIDEST_CODE = 480;
/** The title, a pass's header and the buttons. Measuring them instead would cost a frame. */
const HEIGHT_AROUND_CODE = 248;
const LEAST_CODE_HEIGHT = 120;

interface CodeFaceProps {
  ticket: Ticket;
  drawing: CodeDrawing;
  pass?: WalletPass;
  zone: string;
  isTurned: boolean;
}

function Particulars({ ticket: { event, label, traveler, seat } }: { ticket: Ticket }) {
  const format = useFormat();
  const legs = label?.legs?.map(({ number = "", from = "", to = "" }) => `${number} ${from} → ${to}`.trim());
  const occasion = event ? format.longDate(event.startAt) : legs?.join(", ");
  return (
    <Column gap="sm" style={styles.particulars}>
      <Column>
        {traveler ? <Text variant="title">{traveler}</Text> : null}
        {occasion ? <Text color="muted">{occasion}</Text> : null}
      </Column>
      <FactGrid facts={gateFacts(event, seat, format)} variant="display" />
    </Column>
  );
}

/** The code comes first, since it is the top of a phone that goes under a scanner. */
export function CodeFace({ ticket, drawing, pass, zone, isTurned }: CodeFaceProps) {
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
    <ScrollView tabIndex={0} style={turnedIf(isTurned)}>
      {pass ? (
        <PassFront pass={pass} zone={zone}>
          {code}
        </PassFront>
      ) : (
        code
      )}
      <Particulars ticket={ticket} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ particulars: { paddingHorizontal: space.lg, paddingVertical: space.md } });
