import { Image, StyleSheet, View } from "react-native";
import { thumbnailOf } from "../../domain/documents/attachments";
import type { TripRecord } from "../../domain/records/library";
import { useColors } from "../../ui/theme";
import { useFileUri } from "../shell/use-file-uri";
import { Poster } from "./poster";

export function useCoverUri(record?: TripRecord): string | undefined {
  const coverId = record?.trip.coverAttachmentId;
  const cover = coverId ? record.attachments.find(({ id }) => id === coverId) : undefined;
  return useFileUri(cover && thumbnailOf(cover));
}

/** Fills its parent with a photo dimmed for white text, or else a poster. */
export function Cover({ uri, name }: { uri?: string; name: string }) {
  const { scrim } = useColors();
  if (!uri) return <Poster name={name} />;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
    </View>
  );
}

export function TripCover({ record }: { record: TripRecord }) {
  return <Cover uri={useCoverUri(record)} name={record.trip.destination} />;
}
