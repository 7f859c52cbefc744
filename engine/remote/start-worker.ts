import type { EngineNews, StartEngine } from "./protocol";

export const startWorker =
  (url: string): StartEngine =>
  (onNews) => {
    const worker = new Worker(url);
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
