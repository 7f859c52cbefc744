import { remoteEngine } from "../../engine/remote/remote-engine";
import { startWorker } from "../../engine/remote/start-worker";
import type { DocumentEngine } from "../../src/ports/document-engine";

/** Runs in a worker that scripts/build-engine.ts puts in the public folder. */
export const browserEngine = (): DocumentEngine => remoteEngine(startWorker("/engine/worker.js"));
