// This runs on the hidden page's own thread: in WebKit, the worker of a page opened from a file can read no Blob.
import { fromBase64 } from "@exodus/bytes/base64.js";
import { createEngine } from "../create-engine";
import { answerWith } from "../remote/answer";
import { frameReader, toFrames } from "../remote/frames";
import type { EngineNews, EngineRequest } from "../remote/protocol";
import { webPlatform } from "../web-platform";

/** Filled in by the build, since a page opened from a file can fetch nothing. */
declare const PACKS_IN_BASE64: Record<string, string>;
declare const ReactNativeWebView: { postMessage(frame: string): void };

const answer = answerWith(
  createEngine(webPlatform(async (folder) => fromBase64(PACKS_IN_BASE64[folder] ?? ""))),
);

function tell(news: EngineNews): void {
  for (const frame of toFrames(news)) ReactNativeWebView.postMessage(frame);
}

Object.assign(window, {
  receiveFrame: frameReader((request: EngineRequest) => answer(request).then(tell)),
  // pdf.js paints in animation frames, which a page that nobody sees may never get.
  requestAnimationFrame: (paint: () => void) => queueMicrotask(paint),
});
tell({ type: "ready" });
