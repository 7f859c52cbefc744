import { router } from "expo-router";
import { routes } from "../domain/routes";

/** A screen opened by a link or a reload has nothing behind it, so it goes up to `parent` instead. */
export function goBack(parent: string = routes.home): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
