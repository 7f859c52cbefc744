import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { openApp } from "../actions/open-app";
import { AppProvider, type PlatformUi } from "../features/shell/app-provider";
import type { Services } from "../ports/services";

export interface AppServices extends Services {
  ui: PlatformUi;
  /** Unseen views that an adapter needs, such as the phone's document engine. */
  backstage?: ReactNode;
}

export async function openRoutedApp({ ui, backstage, ...services }: AppServices): Promise<ReactNode> {
  const app = await openApp(services);
  return (
    <AppProvider app={app} ui={ui}>
      {backstage}
      <ExpoRoot context={require.context("../app")} />
    </AppProvider>
  );
}
