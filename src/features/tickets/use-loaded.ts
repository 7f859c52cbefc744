import { useEffect, useState } from "react";

interface Loaded<Value> {
  value?: Value;
  error?: unknown;
}

/** What `load` gives: empty until then, and again when `load` changes. The signal tells that it is not wanted. */
export function useLoaded<Value>(load: (signal: AbortSignal) => Promise<Value>): Loaded<Value> {
  const [outcome, setOutcome] = useState<Loaded<Value> & { load: typeof load }>();
  useEffect(() => {
    const wanted = new AbortController();
    const settle = (loaded: Loaded<Value>) => wanted.signal.aborted || setOutcome({ ...loaded, load });
    load(wanted.signal).then(
      (value) => settle({ value }),
      (error: unknown) => settle({ error }),
    );
    return () => wanted.abort();
  }, [load]);
  return outcome?.load === load ? outcome : {};
}
