import { registerRootComponent } from "expo";
import { App } from "../src/launch/app";
import { BrowserTextScale } from "./adapters/text-scale";
import { browserLaunch } from "./launch";

const loadApp = () => import("./services").then(({ openBrowserApp }) => openBrowserApp());

registerRootComponent(() => (
  <BrowserTextScale>
    <App launch={browserLaunch} loadApp={loadApp} />
  </BrowserTextScale>
));

// A new version waits until every tab has closed, so it never interrupts an edit.
// Without a service worker the app still runs, though only online.
addEventListener("load", () => navigator.serviceWorker?.register("/sw.js").catch(console.warn));
