import { router } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { type AlertKeeper, type AlertStatus, keepAlertsArmed } from "../../actions/alerts/keep-alerts-armed";
import { Refusal } from "../../domain/refusal";
import { routes } from "../../domain/routes";
import { showError } from "../../ui/sheets/dialogs";
import { dismissLooseSheets } from "../../ui/sheets/present";
import { useApp } from "../shell/app-context";

export const useAlertStatus = create<AlertStatus & { keeper?: AlertKeeper }>(() => ({}));

/** Opens what a tap outside the app asked for. */
export function followTap(path: string): void {
  // That one only asked for the app to be opened.
  if (path === routes.home) return;
  // A menu left open would cover the ticket.
  dismissLooseSheets();
  router.push(path);
}

/** For the root layout: keeps the alerts armed, says when that fails, and follows taps on notifications. */
export function useAlertKeeper(): void {
  const app = useApp();
  useEffect(() => {
    const keeper = keepAlertsArmed(app, ({ permission, failure }) => {
      if (failure && !useAlertStatus.getState().failure)
        void showError(new Refusal("Some alerts could not be set", `${failure}\nThe app keeps trying.`));
      useAlertStatus.setState({ permission, failure, keeper });
    });
    return keeper.stop;
  }, [app]);
  useEffect(() => app.notifications.onOpen(followTap), [app]);
}
