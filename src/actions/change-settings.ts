import type { Settings } from "../domain/records/settings";
import type { Needs } from "./app-context";

export const changeSettings = ({ store }: Needs<"store">, changes: Partial<Settings>): Promise<void> =>
  store.commit(({ settings }) => Object.assign(settings, changes));
