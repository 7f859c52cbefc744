import { isCurrency } from "../domain/money/currencies";
import { defaultSettings } from "../domain/records/settings";
import type { Services } from "../ports/services";
import { Store } from "../store/store";
import type { AppContext } from "./app-context";
import { glanceOf } from "./gate/glance-of";

export async function openApp(services: Services): Promise<AppContext> {
  const { currency } = services.device.region();
  const store = await Store.open({
    ...services,
    firstSettings: defaultSettings(currency && isCurrency(currency) ? currency : undefined),
    glanceOf: (library) => glanceOf(services, library),
  });
  return { ...services, store };
}
