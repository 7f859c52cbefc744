import type { AppContext } from "../../actions/app-context";
import { isEmpty } from "../../domain/backup/contents";

/** Asked before whatever would hand out, uncover or destroy My documents. */
export async function mayTouchVault({ store, deviceLock }: AppContext, reason: string): Promise<boolean> {
  const { vault, settings } = store.library();
  if (!deviceLock || settings.lock === "nothing" || isEmpty({ trips: [], vault })) return true;
  return !(await deviceLock.isSetUp()) || deviceLock.unlock(reason);
}
