import type { Clock } from "../src/ports/clock";

export interface Runtime extends Clock {
  log(line: string): void;
}

export const processRuntime: Runtime = { now: Date.now, log: console.error };
