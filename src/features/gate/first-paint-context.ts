import { createContext } from "react";

export type OpenRoute = (route: string) => void;

/** Tells the first paint that the app's own card now lies under it, and how to follow a tap that it took. */
export const RelieveFirstPaint = createContext<(open: OpenRoute) => void>(() => {});
