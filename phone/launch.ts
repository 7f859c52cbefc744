import { getLinkingURL } from "expo-linking";
import { GLANCE_KEY } from "../src/domain/gate/glance-key";
import type { LaunchServices } from "../src/launch/app";
import { mmkvKeyValues } from "./adapters/key-values";
import { phoneRegion } from "./adapters/region";

export const phoneLaunch: LaunchServices = {
  clock: { now: () => Date.now() },
  device: { region: phoneRegion },
  readGlance: async () => (getLinkingURL() ? undefined : mmkvKeyValues.get(GLANCE_KEY)),
};
