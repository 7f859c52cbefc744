import { frameReader, toFrames } from "../remote/frames";
import { startWorker } from "../remote/start-worker";

/** Filled in by the build. A page opened from a file can start a worker only from a Blob. */
declare const WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(frame: string): void };

const worker = startWorker(URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" })))(
  (news) => {
    for (const frame of toFrames(news)) ReactNativeWebView.postMessage(frame);
  },
);

Object.assign(window, { receiveFrame: frameReader(worker.send) });
