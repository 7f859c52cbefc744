import { type } from "arktype";
import { unlessDamaged, unseal } from "./envelope";

export const ROOT_KEY = "root";

/** Holds a Recovery until the traveler has been told of it. */
export const RECOVERY_KEY = "recovery";
export type Recovery = "from-snapshot" | "root-rebuilt";

/** The one small record whose write is the commit. */
export const Root = type({
  revision: "number.integer >= 0",
  /** The key of each part's current revision, trips in their manual order. */
  parts: "string[]",
  /** Folders that an operation is filling. If it dies, they are its own to abandon. */
  stagings: "string[]",
  /** What an operation has decided to delete. Nothing else ever is. */
  doomedFiles: "string[]",
  doomedKeys: "string[]",
  "changedAt?": "string",
});
export type Root = typeof Root.infer;

export const EMPTY_ROOT: Root = { revision: 0, parts: [], stagings: [], doomedFiles: [], doomedKeys: [] };

export const parseRoot = (stored: string | undefined): Root | undefined =>
  unlessDamaged(stored, (text) => Root.assert(unseal(text)));
