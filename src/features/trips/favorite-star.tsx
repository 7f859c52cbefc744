import Star from "lucide-react-native/icons/star";
import { setFavorite } from "../../actions/trips/arrange-trips";
import type { Trip } from "../../domain/records/trip";
import { IconButton } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { useApp } from "../shell/app-context";

export function FavoriteStar({ trip }: { trip: Trip }) {
  const app = useApp();
  return (
    <IconButton
      icon={Star}
      label={`Favorite ${trip.destination}`}
      role="checkbox"
      aria-checked={trip.isFavorite}
      filled={trip.isFavorite}
      color="onPicture"
      onPress={() => attempt(() => setFavorite(app, trip.id, !trip.isFavorite))}
    />
  );
}
