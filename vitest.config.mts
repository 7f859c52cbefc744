import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,web,dev,server,engine,scripts,test}/**/*.test.ts"],
    exclude: ["test/phone/**"],
    setupFiles: ["test/support/seed-properties.ts"],
    // A far-off zone shows up any rule that leans on the host's.
    env: { TZ: "Pacific/Honolulu" },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
