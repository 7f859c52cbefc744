import type { Size } from "../../src/domain/documents/prepared";
import type { DocumentEngine, FoundCode, TextRun } from "../../src/ports/document-engine";

/** The engine as plain calls, with a number standing for each open PDF. */
export interface EngineCalls extends Omit<DocumentEngine, "openPdf"> {
  openPdf(handle: number, bytes: Uint8Array, password?: string): Promise<Size[] | "locked">;
  text(handle: number, page: number): Promise<TextRun[]>;
  codes(handle: number, page: number): Promise<FoundCode[]>;
  render(handle: number, page: number): Promise<Uint8Array>;
  close(handle: number): Promise<void>;
}

/** One is sent at a time, so a reply needs no id. */
export interface EngineRequest {
  method: keyof EngineCalls;
  args: unknown[];
}

export type EngineNews =
  | { type: "ready" }
  | { type: "result"; value: unknown }
  /** "failed" blames the file and "unavailable" the engine. "died" may be either. */
  | { type: "failed" | "unavailable" | "died"; reason: string };

export interface EngineProcess {
  send(request: EngineRequest): void;
  stop(): void;
}

/** Starts a worker or a WebView, whose first news must be "ready" or "died". */
export type StartEngine = (onNews: (news: EngineNews) => void) => EngineProcess;
