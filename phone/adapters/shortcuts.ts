import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";
import { routes } from "../../src/domain/routes";
import type { Shortcuts } from "../../src/ports/shortcuts";

const NEXT_TICKET: QuickActions.Action = {
  id: "next-ticket",
  title: "Next ticket",
  // app.config.ts names Android's.
  icon: Platform.select({ ios: "symbol:qrcode", android: "next_ticket" }),
};

export function iconShortcuts(): Shortcuts {
  // Android refuses while it has no activity. The next launch tries again.
  QuickActions.setItems([NEXT_TICKET]).catch(() => {});
  let launchedBy = QuickActions.initial;
  return {
    onOpen(listener) {
      function open(action: QuickActions.Action | undefined) {
        if (action?.id === NEXT_TICKET.id) listener(routes.nextTicket);
      }
      const subscription = QuickActions.addListener(open);
      open(launchedBy);
      launchedBy = undefined;
      return () => subscription.remove();
    },
  };
}
