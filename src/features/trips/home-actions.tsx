import { router } from "expo-router";
import IdCard from "lucide-react-native/icons/id-card";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { routes } from "../../domain/routes";
import { IconButton } from "../../ui/button";

export function HomeActions() {
  return (
    <>
      <IconButton icon={Search} label="Search" onPress={() => router.navigate(routes.search)} />
      <IconButton icon={IdCard} label="My documents" onPress={() => router.navigate(routes.myDocuments)} />
      <IconButton icon={Settings} label="Settings" onPress={() => router.navigate(routes.settings)} />
    </>
  );
}
