import { registerRootComponent } from "expo";
import { App } from "../src/launch/app";
import { phoneLaunch } from "./launch";

const loadApp = () => import("./services").then(({ openPhoneApp }) => openPhoneApp());

registerRootComponent(() => <App launch={phoneLaunch} loadApp={loadApp} />);
