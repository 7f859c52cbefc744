import { defineConfig } from "vitest/config";

// Apart from the unit tests, since a cold phone build takes minutes.
export default defineConfig({
  test: { include: ["test/bundles/*.check.ts"], testTimeout: 60_000, hookTimeout: 1_800_000 },
});
