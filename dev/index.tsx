import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "../src/launch/app";
import { browserLaunch } from "../web/launch";
import { openBrowserApp } from "../web/services";

// The real adapters and no service worker. The stand-ins are the backend's providers: see start.ts.
registerRootComponent(() => <App launch={browserLaunch} loadApp={openBrowserApp} />);
