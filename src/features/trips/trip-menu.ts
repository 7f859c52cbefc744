import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import Repeat from "lucide-react-native/icons/repeat";
import Send from "lucide-react-native/icons/send";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { AppContext } from "../../actions/app-context";
import { addToCalendar } from "../../actions/calendar/add-to-calendar";
import { printItinerary, sendItinerary } from "../../actions/itinerary/share-itinerary";
import { deleteTrip } from "../../actions/trips/arrange-trips";
import { plural } from "../../domain/plural";
import type { TripRecord } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import { confirmDelete, type MenuItem, showMenu } from "../../ui/sheets/dialogs";
import { withProgress } from "../../ui/sheets/progress";
import { toast } from "../../ui/toast";
import { exportTrip } from "../backup/export-flow";
import { repeatFlow } from "./repeat-flow";

async function deleteAfterAsking(app: AppContext, { trip, events, attachments, alerts }: TripRecord) {
  const contents = `${plural(events.length, "event")}, ${plural(attachments.length, "document")} and ${plural(alerts.length, "alert")}`;
  const message = `This also deletes its ${contents}. It cannot be undone.`;
  if (!(await confirmDelete(trip.destination, message))) return;
  router.dismissTo(routes.home);
  await deleteTrip(app, trip.id);
}

export const showTripMenu = (
  app: AppContext,
  record: TripRecord,
  extraItems: (MenuItem | false)[] = [],
): Promise<void> =>
  showMenu(record.trip.destination, [
    { label: "Edit", icon: Pencil, run: () => router.push(routes.editTrip(record.trip.id)) },
    { label: "Export", icon: Share, run: () => exportTrip(app, record) },
    { label: "Add to calendar", icon: CalendarPlus, run: () => addToCalendar(app, record) },
    {
      label: "Print itinerary",
      icon: Printer,
      run: () => withProgress("Setting the page", (task) => printItinerary(app, record.trip.id, task)),
    },
    {
      label: "Send as text",
      icon: Send,
      run: async () =>
        (await sendItinerary(app, record)) === "copied" && toast("Itinerary copied, without references"),
    },
    { label: "Repeat on new dates", icon: Repeat, run: () => repeatFlow(app, record.trip) },
    ...extraItems,
    { label: "Delete", icon: Trash, destructive: true, run: () => deleteAfterAsking(app, record) },
  ]);
