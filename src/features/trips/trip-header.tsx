import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TripRecord } from "../../domain/records/library";
import { IconButton } from "../../ui/button";
import { Column, Inline } from "../../ui/layout";
import { goBack, useScreenTitle } from "../../ui/navigation";
import { useFormat } from "../../ui/surroundings";
import { FittedText, Heading, Text } from "../../ui/text";
import { column, space } from "../../ui/theme";
import { HeaderTotal } from "../costs/header-total";
import { useApp } from "../shell/app-context";
import { FavoriteStar } from "./favorite-star";
import { TripCover } from "./trip-cover";
import { showTripMenu } from "./trip-menu";

const LONG_NAME = 18;

export function TripHeader({ record }: { record: TripRecord }) {
  const app = useApp();
  const { trip } = record;
  useScreenTitle(trip.destination);
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + space.xs }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <TripCover record={record} />
      <Inline style={styles.buttons}>
        <IconButton icon={ChevronLeft} label="Back" color="onPicture" onPress={goBack} />
        <Column grow />
        <FavoriteStar trip={trip} />
        <IconButton
          icon={Ellipsis}
          label="Trip actions"
          color="onPicture"
          onPress={() => showTripMenu(app, record)}
        />
      </Inline>
      <FittedText>
        <Column gap="xs" style={styles.text}>
          <Heading
            level={1}
            variant={trip.destination.length > LONG_NAME ? "title" : "display"}
            color="onPicture"
            numberOfLines={2}
          >
            {trip.destination}
          </Heading>
          <Inline wrap spread gap="xs">
            <Text color="onPicture">{useFormat().dateRange(trip.startDate, trip.endDate)}</Text>
            <HeaderTotal record={record} />
          </Inline>
        </Column>
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: "black" },
  buttons: { ...column, paddingHorizontal: space.xs },
  text: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md },
});
