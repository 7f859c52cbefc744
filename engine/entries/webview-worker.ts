import { fromBase64 } from "@exodus/bytes/base64.js";
import { serveInWorker } from "../remote/serve-in-worker";

/** Filled in by the build, since a page opened from a file can fetch nothing. */
declare const PACKS_IN_BASE64: Record<string, string>;

serveInWorker(async (folder) => fromBase64(PACKS_IN_BASE64[folder] ?? ""));
