import { FlatList, StyleSheet } from "react-native";
import { passFacts } from "../../domain/tickets/pass-look";
import type { WalletPass } from "../../domain/tickets/wallet-pass";
import { Column } from "../../ui/layout";
import { useFormat } from "../../ui/surroundings";
import { space } from "../../ui/theme";
import { FactGrid, FactText } from "./fact-grid";
import { PassFront } from "./pass-front";
import { turnedIf } from "./rotation";

function BothSides({ pass, zone }: { pass: WalletPass; zone: string }) {
  const format = useFormat();
  return (
    <>
      <PassFront pass={pass} zone={zone} />
      <Column gap="lg" style={styles.back}>
        <FactText label={pass.organization} value={pass.description} variant="heading" />
        <FactGrid facts={passFacts(pass.fields.back, format, zone)} variant="body" selectable stacked />
      </Column>
    </>
  );
}

/** The front and back of each pass. */
export function PassDetails({
  passes,
  zone,
  isTurned,
}: {
  passes: WalletPass[];
  zone: string;
  isTurned: boolean;
}) {
  return (
    <FlatList
      tabIndex={0}
      style={turnedIf(isTurned)}
      data={passes}
      initialNumToRender={2}
      renderItem={({ item }) => <BothSides pass={item} zone={zone} />}
    />
  );
}

const styles = StyleSheet.create({ back: { padding: space.lg } });
