import { decodeText } from "../src/domain/decode-text";

/** Far above a table of every currency, or a draft with a model's reasoning beside it. */
const MAX_REPLY_BYTES = 1024 * 1024;

/** A provider's failure, in words of our own that are safe to log. */
export class UpstreamFault extends Error {}

/** Accepts a provider's address as a bare host, with its version, or as the whole endpoint. */
export function endpointOf(address: string, version: string, route: string): URL {
  const url = new URL(address);
  const path = url.pathname.replace(/\/+$/, "") || version;
  url.pathname = path.endsWith(route) ? path : path + route;
  return url;
}

export async function readCapped(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        size += chunk.length;
        if (size > MAX_REPLY_BYTES) throw new UpstreamFault("a reply above 1 MiB");
        chunks.push(chunk);
      },
    }),
  );
  return decodeText(Buffer.concat(chunks));
}

/** Why a call failed, such as ECONNREFUSED, without quoting anything that was sent or received. */
export function faultOf(error: unknown): string {
  if (error instanceof UpstreamFault) return error.message;
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  return cause?.code ?? name;
}
