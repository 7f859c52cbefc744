import { Refusal, reasonOf } from "../domain/refusal";
import { isFinderLitter } from "../domain/zip/finder-litter";
import { JSZip } from "../domain/zip/jszip";
import { LIMITS, tooLarge } from "./limits";

export interface OpenZip {
  paths: string[];
  unpack(path: string): Promise<Uint8Array>;
}

/** Shared by a file's zips and the zips within them. */
export interface UnpackBudget {
  spentBytes: number;
}

// JSZip documents this method, but leaves it out of its types.
type Streamable = JSZip.JSZipObject & {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
};

const damaged = (cause: unknown) => new Refusal("The file is damaged", reasonOf(cause), { cause });

export const baseName = (path: string): string => path.slice(path.lastIndexOf("/") + 1);

/** Counts bytes as they are unpacked, since the sizes that a zip declares may lie. */
export async function openZip(bytes: Uint8Array, budget: UnpackBudget): Promise<OpenZip> {
  const { files } = await JSZip.loadAsync(bytes).catch((error) => Promise.reject(damaged(error)));
  return {
    paths: Object.keys(files).filter((path) => !files[path]?.dir && !isFinderLitter(path)),
    unpack: (path) =>
      new Promise((resolve, reject) => {
        const stream = (files[path] as Streamable).internalStream("uint8array");
        stream.on("data", (chunk) => {
          budget.spentBytes += chunk.length;
          if (budget.spentBytes <= LIMITS.unpackedBytes) return;
          stream.pause();
          reject(tooLarge("Unpacked, the file", LIMITS.unpackedBytes));
        });
        stream.accumulate().then(resolve, (error) => reject(damaged(error)));
      }),
  };
}
