import { type } from "arktype";

export const ROOT_KEY = "root";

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
