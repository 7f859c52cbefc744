import { Buffer } from "buffer/";
import fc from "fast-check";
import "../support/seed-properties";

// The VM only interprets. Node does the wide search.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 10 });

// The tests build their bytes with it.
globalThis.Buffer = Buffer;
