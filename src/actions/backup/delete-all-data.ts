import type { Needs } from "../app-context";

export async function deleteAllData({
  store,
  files,
  notifications,
}: Needs<"store" | "files" | "notifications">) {
  // First, since no later launch would know to finish this step.
  await files.clearCaches();
  await store.eraseAll();
  await notifications.cancelAll();
}
