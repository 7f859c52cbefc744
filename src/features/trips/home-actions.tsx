import IdCard from "lucide-react-native/icons/id-card";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { routes } from "../../domain/routes";
import { IconButton } from "../../ui/button";
import { openFromList } from "../../ui/navigation";

export function HomeActions() {
  return (
    <>
      <IconButton icon={Search} label="Search" onPress={() => openFromList(routes.search)} />
      <IconButton icon={IdCard} label="My documents" onPress={() => openFromList(routes.myDocuments)} />
      <IconButton icon={Settings} label="Settings" onPress={() => openFromList(routes.settings)} />
    </>
  );
}
