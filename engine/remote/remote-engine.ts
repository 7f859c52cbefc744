import pLimit from "p-limit";
import type { DocumentEngine } from "../../src/ports/document-engine";
import type { StartEngine } from "./protocol";
import { EngineDied, Session } from "./session";

const IDLE_MS = 60_000;

/** The engine in another thread or process, which starts on first use and stops when idle to free its memory. */
export function remoteEngine(start: StartEngine): DocumentEngine {
  const inTurn = pLimit(1);
  let session = new Session(start);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastHandle = 0;

  function living(): Session {
    if (!session.isAlive) session = new Session(start);
    return session;
  }

  const run = <T>(work: (engine: Session) => Promise<T>): Promise<T> =>
    inTurn(async () => {
      clearTimeout(idleTimer);
      try {
        return await work(living());
      } catch (error) {
        // The system kills a hidden WebView when it likes, so only a second death is the file's doing.
        if (error instanceof EngineDied) return await work(living());
        throw error;
      } finally {
        idleTimer = setTimeout(() => session.stop(), IDLE_MS);
      }
    });

  return {
    scanImage: (bytes) => run((engine) => engine.call("scanImage", bytes)),
    toJpeg: (bytes, maxSide) => run((engine) => engine.call("toJpeg", bytes, maxSide)),
    drawCode: (barcode) => run((engine) => engine.call("drawCode", barcode)),
    async openPdf(bytes, password) {
      const handle = ++lastHandle;
      async function open(engine: Session) {
        const opened = await engine.call("openPdf", handle, bytes, password);
        if (opened !== "locked") engine.openPdfs.add(handle);
        return opened;
      }
      const whileOpen = <T>(work: (engine: Session) => Promise<T>) =>
        run(async (engine) => {
          if (!engine.openPdfs.has(handle)) await open(engine);
          return work(engine);
        });
      const pages = await run(open);
      if (pages === "locked") return pages;
      return {
        pages,
        text: (page) => whileOpen((engine) => engine.call("text", handle, page)),
        codes: (page) => whileOpen((engine) => engine.call("codes", handle, page)),
        render: (page) => whileOpen((engine) => engine.call("render", handle, page)),
        close: () =>
          run(async (engine) => {
            if (engine.openPdfs.delete(handle)) await engine.call("close", handle);
          }),
      };
    },
  };
}
