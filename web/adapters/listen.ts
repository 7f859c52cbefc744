import type { Unsubscribe } from "../../src/ports/coordinator";

export function listen(target: EventTarget, types: string[], listener: (event: Event) => void): Unsubscribe {
  const listening = new AbortController();
  for (const type of types) target.addEventListener(type, listener, { signal: listening.signal });
  return () => listening.abort();
}
