import type { EngineNews, StartEngine } from "../../engine/remote/protocol";
import { remoteEngine } from "../../engine/remote/remote-engine";
import type { DocumentEngine } from "../../src/ports/document-engine";

const startWorker: StartEngine = (onNews) => {
  // Put there by scripts/build-engine.ts.
  const worker = new Worker("/engine/worker.js");
  // A channel of our own, since pdf.js speaks on the worker's.
  const { port1: ours, port2: theirs } = new MessageChannel();
  ours.onmessage = ({ data }: MessageEvent<EngineNews>) => onNews(data);
  worker.onerror = ({ message }) => onNews({ type: "died", reason: message || "it could not be loaded" });
  worker.postMessage({}, [theirs]);
  return {
    send: (request) => ours.postMessage(request),
    stop() {
      ours.close();
      worker.terminate();
    },
  };
};

export const browserEngine = (): DocumentEngine => remoteEngine(startWorker);
