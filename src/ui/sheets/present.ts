import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

export interface OpenSheet {
  id: number;
  title: string;
  /** Fills the screen's height, for content that scrolls by itself. */
  tall?: boolean;
  /** A tap outside does not close it, for a sheet that holds typed text or running work. */
  sticky?: boolean;
  /** Out of sight behind the lock, with its text and its work kept. */
  withheld?: boolean;
  content: ReactNode;
  dismiss(): void;
}

export const useOpenSheets = create<OpenSheet[]>(() => []);

let lastId = 0;

/** Shows a sheet, and resolves to what it is closed with, or to nothing when it is dismissed. */
export function presentSheet<Result>(
  options: Pick<OpenSheet, "title" | "tall" | "sticky">,
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (result?: Result) => {
      useOpenSheets.setState((sheets) => sheets.filter((sheet) => sheet.id !== id), true);
      resolve(result);
    };
    const sheet = { ...options, id, content: render(close), dismiss: () => close() };
    useOpenSheets.setState((sheets) => [...sheets, sheet], true);
  });
}

/** Closes the sheets that hold no typed text or running work. */
export function dismissLooseSheets(): void {
  for (const sheet of useOpenSheets.getState()) if (!sheet.sticky) sheet.dismiss();
}
