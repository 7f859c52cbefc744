import { useEffect, useMemo, useState } from "react";
import { readySearch } from "../../actions/search/ready-search";
import { nearestFirst, searchTrips } from "../../domain/search/search-trips";
import { showError } from "../../ui/sheets/dialogs";
import { useSurroundings } from "../../ui/surroundings";
import { useApp, useLibrary } from "../shell/app-context";

/** How often the hits are brought up to date while the files are read. */
const STEPS = 10;

export function useSearch(needles: string[]) {
  const app = useApp();
  const { today } = useSurroundings();
  const trips = useLibrary((library) => library.trips);
  const records = useMemo(() => nearestFirst(trips, today), [trips, today]);
  const [read, setRead] = useState(() => ({ step: 0, fileWords: new Map<string, string>() }));
  const { fileWords } = read;

  useEffect(() => {
    const reading = new AbortController();
    function onProgress(fraction: number) {
      const step = Math.floor(fraction * STEPS);
      setRead((before) => (before.step === step ? before : { step, fileWords }));
    }
    readySearch(app, records, fileWords, { signal: reading.signal, onProgress }).catch((error) =>
      reading.signal.aborted ? undefined : showError(error),
    );
    return () => reading.abort();
  }, [app, records, fileWords]);

  const hits = useMemo(() => searchTrips(records, needles, read.fileWords), [records, needles, read]);
  return { hits, isReadingFiles: read.step < STEPS };
}
