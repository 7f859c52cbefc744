import ImagePlus from "lucide-react-native/icons/image-plus";
import { useMemo, useTransition } from "react";
import { StyleSheet } from "react-native";
import { pickCover } from "../../actions/trips/pick-cover";
import type { CoverChange } from "../../actions/trips/save-trip";
import { dataUri } from "../../domain/data-uri";
import type { TripRecord } from "../../domain/records/library";
import { Button } from "../../ui/button";
import { Inline } from "../../ui/layout";
import { attempt } from "../../ui/sheets/dialogs";
import { radius, space } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { Cover, useCoverUri } from "./trip-cover";

interface CoverFieldProps {
  record?: TripRecord;
  destination: string;
  change?: CoverChange;
  onChange(change: CoverChange): void;
}

export function CoverField({ record, destination, change, onChange }: CoverFieldProps) {
  const app = useApp();
  const [isPicking, startPicking] = useTransition();
  const storedUri = useCoverUri(change ? undefined : record);
  const pickedUri = useMemo(
    () => (change instanceof Uint8Array ? dataUri(change, "image/jpeg") : undefined),
    [change],
  );
  const uri = pickedUri ?? storedUri;
  async function pick() {
    const jpeg = await attempt(() => pickCover(app));
    if (jpeg) onChange(jpeg);
  }
  return (
    <Inline wrap gap="sm" style={styles.frame}>
      <Cover uri={uri} name={destination.trim()} />
      {uri ? (
        <Button
          kind="secondary"
          label="Remove"
          aria-label="Remove cover image"
          onPress={() => onChange("none")}
        />
      ) : null}
      <Button
        kind="secondary"
        icon={ImagePlus}
        label="Cover image"
        busy={isPicking}
        onPress={() => startPicking(pick)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 116,
    alignContent: "flex-end",
    justifyContent: "flex-end",
    padding: space.sm,
    borderRadius: radius.card,
    overflow: "hidden",
  },
});
