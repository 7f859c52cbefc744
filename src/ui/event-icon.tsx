import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import Car from "lucide-react-native/icons/car";
import MapPin from "lucide-react-native/icons/map-pin";
import Plane from "lucide-react-native/icons/plane";
import Ship from "lucide-react-native/icons/ship";
import Ticket from "lucide-react-native/icons/ticket";
import TrainFront from "lucide-react-native/icons/train-front";
import Utensils from "lucide-react-native/icons/utensils";
import { View } from "react-native";
import type { EventCategory } from "../domain/events/category";
import { type Glyph, Icon } from "./icon";
import { useColors } from "./theme";

export const CATEGORY_GLYPHS: Record<EventCategory, Glyph> = {
  flight: Plane,
  train: TrainFront,
  hotel: BedDouble,
  event: Ticket,
  other: MapPin,
  bus: Bus,
  ferry: Ship,
  car: Car,
  restaurant: Utensils,
};

/** A pictogram on a square of its category's colour, like a station sign. */
export function EventIcon({ category, size = 32 }: { category: EventCategory; size?: number }) {
  const backgroundColor = useColors()[category];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor,
      }}
    >
      <Icon glyph={CATEGORY_GLYPHS[category]} color="surface" size={Math.round(size * 0.6)} />
    </View>
  );
}
