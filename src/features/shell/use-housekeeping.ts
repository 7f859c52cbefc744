import { useEffect } from "react";
import { keepRatesReady } from "../../actions/costs/keep-rates-ready";
import { keepDocumentsPrepared } from "../../actions/documents/keep-prepared";
import { followTap, useAlertKeeper } from "../alerts/use-alert-keeper";
import { receiveFiles } from "../intake/receive-files";
import { useApp } from "./app-context";

/** What runs for as long as the app does, whichever screen is open. */
export function useHousekeeping(): void {
  const app = useApp();
  useEffect(() => {
    // What it could not finish stays recorded for the next launch.
    app.store.tidy().catch(() => {});
  }, [app]);
  useEffect(() => keepDocumentsPrepared(app), [app]);
  useEffect(() => keepRatesReady(app), [app]);
  useEffect(() => app.shortcuts?.onOpen(followTap), [app]);
  useEffect(() => app.inbox.onFiles((files) => void receiveFiles(app, files)), [app]);
  useAlertKeeper();
}
