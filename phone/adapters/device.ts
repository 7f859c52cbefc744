import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { Device } from "../../src/ports/device";
import { phoneRegion } from "./region";

// Not isInternetReachable: Android tests that against Google, which some countries block.
const isOnline = ({ isConnected }: NetworkState): boolean => isConnected !== false;

export const phoneDevice: Device = {
  region: phoneRegion,
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onOnlineChange(listener) {
    let online: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports each change of bandwidth.
      if (online === isOnline(state)) return;
      online = isOnline(state);
      listener(online);
    });
    return () => subscription.remove();
  },
  onForegroundChange(listener) {
    let inForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      // "inactive" is neither: iOS reports it under our own Face ID and permission prompts.
      if (state !== (inForeground ? "background" : "active")) return;
      inForeground = !inForeground;
      listener(inForeground);
    });
    return () => subscription.remove();
  },
};
