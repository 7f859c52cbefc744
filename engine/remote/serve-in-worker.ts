import { unzipSync } from "fflate";
import { createEngine } from "../create-engine";
import { answerWith } from "./answer";
import type { EngineNews, EngineRequest } from "./protocol";

/** Answers on the port that the page sends first. `loadPack` gives the zip of one folder of assets. */
export function serveInWorker(loadPack: (folder: string) => Promise<Uint8Array>): void {
  const answer = answerWith(
    createEngine({
      createCanvas: (width, height) => new OffscreenCanvas(width, height),
      decodeImage: (bytes) => createImageBitmap(new Blob([bytes as BlobPart])),
      async loadAsset(name) {
        const pack = await loadPack(name.slice(0, name.indexOf("/")));
        const asset = unzipSync(pack, { filter: (entry) => entry.name === name })[name];
        if (!asset) throw new Error(`The engine has no ${name}`);
        return asset as Uint8Array<ArrayBuffer>;
      },
    }),
  );
  addEventListener("message", ({ ports: [port] }) => {
    if (!port) return;
    port.onmessage = async ({ data }: MessageEvent<EngineRequest>) => port.postMessage(await answer(data));
    port.postMessage({ type: "ready" } satisfies EngineNews);
  });
}
