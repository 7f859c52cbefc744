import { frameReader, toFrames } from "../../engine/remote/frames";
import type { StartEngine } from "../../engine/remote/protocol";
import { breathe } from "../../src/domain/task";

export interface PageEvents {
  onFrame(frame: string): void;
  onGone(reason: string): void;
}

/** Opens engine/entries/webview-page.ts somewhere out of sight. */
export type OpenPage = (events: PageEvents) => { run(script: string): void; close(): void };

/** Speaks to the engine's page over a bridge that carries only text. */
export const overTextBridge =
  (openPage: OpenPage): StartEngine =>
  (onNews) => {
    const page = openPage({
      onFrame: frameReader(onNews),
      onGone: (reason) => onNews({ type: "died", reason }),
    });
    let isOpen = true;
    return {
      async send(request) {
        for (const frame of toFrames(request)) {
          if (!isOpen) return;
          // iOS reports an error for a script that does not end in a plain value.
          page.run(`receiveFrame(${JSON.stringify(frame)}); true`);
          await breathe();
        }
      },
      stop() {
        isOpen = false;
        page.close();
      },
    };
  };
