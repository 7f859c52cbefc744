import { EngineUnavailable } from "../../src/ports/document-engine";
import type { EngineCalls, EngineNews, EngineProcess, StartEngine } from "./protocol";

const TIME_LIMIT_SECONDS = 60;

type ResultOf<Method extends keyof EngineCalls> = Awaited<ReturnType<EngineCalls[Method]>>;

export class EngineDied extends Error {}

/** One life of the engine's process. It takes one call at a time. */
export class Session {
  isAlive = true;
  readonly openPdfs = new Set<number>();
  private isReady = false;
  private process?: EngineProcess;
  private listener?: (news: EngineNews) => void;

  constructor(private readonly start: StartEngine) {}

  async call<Method extends keyof EngineCalls>(
    method: Method,
    ...args: Parameters<EngineCalls[Method]>
  ): Promise<ResultOf<Method>> {
    if (!this.isReady) await this.launch();
    const news = await this.newsAfter(() => this.process?.send({ method, args }));
    if (!news) throw new Error(`Reading it took more than ${TIME_LIMIT_SECONDS} seconds`);
    if (news.type === "result") return news.value as ResultOf<Method>;
    if (news.type === "failed") throw new Error(news.reason);
    this.stop();
    if (news.type === "unavailable") throw new EngineUnavailable(news.reason);
    throw new EngineDied("Reading it needs more memory than this device has");
  }

  stop(): void {
    if (this.isAlive) this.process?.stop();
    this.isAlive = false;
  }

  private async launch(): Promise<void> {
    const news = await this.newsAfter(() => {
      this.process = this.start((heard) => {
        // A second "ready" comes from a process that the system has restarted, which has forgotten its PDFs.
        if (heard.type === "died" || (heard.type === "ready" && this.isReady)) this.stop();
        this.listener?.(heard);
      });
    });
    this.isReady = news?.type === "ready";
    if (this.isReady) return;
    this.stop();
    throw new EngineUnavailable(
      `The document reader did not start${news && "reason" in news ? `: ${news.reason}` : ""}`,
    );
  }

  /** Gives nothing, and stops the process, when the time is up. */
  private newsAfter(act: () => void): Promise<EngineNews | undefined> {
    return new Promise((resolve) => {
      let secondsLeft = TIME_LIMIT_SECONDS;
      // Counted in ticks, so that time spent suspended in the background is not held against the file.
      const ticker = setInterval(() => {
        if (--secondsLeft > 0) return;
        this.stop();
        finish();
      }, 1000);
      const finish = (news?: EngineNews) => {
        clearInterval(ticker);
        this.listener = undefined;
        resolve(news);
      };
      this.listener = finish;
      act();
    });
  }
}
