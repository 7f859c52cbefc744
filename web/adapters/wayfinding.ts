import { dismissLooseSheets } from "../../src/ui/sheets/present";
import type { Wayfinding } from "../../src/ui/surroundings";

// Screens beneath the current one stay in the page, hidden.
const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });

function screenHeading(): HTMLElement | undefined {
  const heading = [...document.querySelectorAll<HTMLElement>("main h1")].find(isShown);
  if (heading) heading.tabIndex = -1;
  return heading;
}

export function browserWayfinding(): Wayfinding {
  const appName = document.title;
  /** What has held the focus, latest first. */
  let trail: HTMLElement[] = [];
  addEventListener("focusin", ({ target }) => {
    if (target instanceof HTMLElement)
      trail = [target, ...trail.filter((element) => element !== target && element.isConnected)];
  });
  // Not popstate, which also follows the app's own way back and would close what it has just said.
  window.navigation?.addEventListener(
    "navigate",
    ({ userInitiated }) => userInitiated && dismissLooseSheets(),
  );

  function focusOn(element: HTMLElement | undefined) {
    (element ?? trail.find(isShown) ?? screenHeading())?.focus({ preventScroll: true });
  }

  return {
    enterScreen(title) {
      document.title = `${title} · ${appName}`;
      focusOn(
        trail.find((element) => element.closest("main, [aria-modal]") && isShown(element)) ?? screenHeading(),
      );
    },
    leaveSheet: () => focusOn(undefined),
  };
}
