import { reasonOf } from "../../src/domain/refusal";
import { EngineUnavailable } from "../../src/ports/document-engine";
import { createEngine } from "../create-engine";
import { answerWith } from "../remote/answer";
import type { EngineNews, EngineRequest } from "../remote/protocol";
import { webPlatform } from "../web-platform";

async function fetchPack(folder: string): Promise<Uint8Array> {
  try {
    const response = await fetch(`${folder}.zip`);
    if (!response.ok) throw new Error(`status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw new EngineUnavailable(`The document reader could not be loaded: ${reasonOf(error)}`);
  }
}

const answer = answerWith(createEngine(webPlatform(fetchPack)));

addEventListener("message", ({ ports: [port] }) => {
  if (!port) return;
  port.onmessage = async ({ data }: MessageEvent<EngineRequest>) => port.postMessage(await answer(data));
  port.postMessage({ type: "ready" } satisfies EngineNews);
});
