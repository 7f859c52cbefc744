import { GLANCE_KEY } from "../src/domain/gate/glance-key";
import { routes } from "../src/domain/routes";
import type { LaunchServices } from "../src/launch/app";
import { browserDevice } from "./adapters/device";
import { indexedDbKeyValues } from "./adapters/key-values";

export const browserLaunch: LaunchServices = {
  clock: { now: () => Date.now() },
  device: browserDevice,
  readGlance: async () =>
    location.pathname === routes.home ? indexedDbKeyValues().get(GLANCE_KEY) : undefined,
};
