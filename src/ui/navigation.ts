import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { routes } from "../domain/routes";
import { useSurroundings } from "./surroundings";

/** A screen opened by a link or a reload has nothing behind it, so it goes up to `parent` instead. */
export function goBack(parent: string = routes.home): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Beside the list of a wide window, the screen takes the place of the open one. */
export function openFromList(route: string): void {
  if (router.canDismiss()) router.replace(route);
  else router.push(route);
}

/** Tells the platform each time that this screen comes to the front. */
export function useScreenTitle(title: string): void {
  const { wayfinding } = useSurroundings();
  useFocusEffect(useCallback(() => wayfinding?.enterScreen(title), [wayfinding, title]));
}
