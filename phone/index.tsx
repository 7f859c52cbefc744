import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { App } from "../src/launch/app";
import { phoneLaunch } from "./launch";

// Android would spend 400 ms fading the splash out over the ticket's code.
SplashScreen.setOptions({ duration: 0 });

const loadApp = () => import("./services").then(({ openPhoneApp }) => openPhoneApp());

registerRootComponent(() => <App launch={phoneLaunch} loadApp={loadApp} />);
