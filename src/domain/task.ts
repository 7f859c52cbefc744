/** Handed to long work, which reports to it and stops when it is cancelled. */
export interface Task {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number, step?: string): void;
}

export class Cancelled extends Error {
  constructor() {
    super("Cancelled");
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled({ signal }: Task): void {
  if (signal?.aborted) throw new Cancelled();
}

/** Lets the screen draw, which React Native's `setImmediate` does not. */
export async function breathe(task: Task = {}): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
  stopIfCancelled(task);
}

/** Reports the progress of one of `count` equal parts as that of the whole task. */
export const progressOfPart =
  ({ onProgress }: Task, index: number, count: number, step?: string) =>
  (fraction: number) =>
    onProgress?.((index + fraction) / count, step);
