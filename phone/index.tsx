import { registerRootComponent } from "expo";
import "./polyfills";
import { lazy } from "../src/domain/lazy";
import { App } from "../src/launch/app";
import { phoneLaunch } from "./launch";

// Built once, since Android mounts the app again in the same process when it recreates the activity.
const services = lazy(async () => (await import("./services")).phoneServices());

registerRootComponent(() => <App launch={phoneLaunch} services={services} />);
