import { registerRootComponent } from "expo";
import { App } from "../src/launch/app";
import { browserLaunch } from "./launch";

const services = () => import("./services").then(({ browserServices }) => browserServices());

registerRootComponent(() => <App launch={browserLaunch} services={services} />);

// A new version waits until every tab has closed, so it never interrupts an edit.
// Without a service worker the app still runs, though only online.
addEventListener("load", () => navigator.serviceWorker?.register("/sw.js").catch(console.warn));
