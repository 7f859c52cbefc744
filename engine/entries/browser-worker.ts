import { reasonOf } from "../../src/domain/refusal";
import { EngineUnavailable } from "../../src/ports/document-engine";
import { serveInWorker } from "../remote/serve-in-worker";

serveInWorker(async (folder) => {
  try {
    const response = await fetch(`${folder}.zip`);
    if (!response.ok) throw new Error(`status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw new EngineUnavailable(`The document reader could not be loaded: ${reasonOf(error)}`);
  }
});
