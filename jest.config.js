// Runs test/phone, once as iOS and once as Android. Every other test runs under Vitest or Playwright.
function project(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { "\\.[jt]sx?$": _babel, ...assetTransforms } = preset.transform;
  return {
    ...preset,
    // One id means one cache, so what is the same on both systems is compiled once.
    id: "phone",
    cacheDirectory: "<rootDir>/node_modules/.cache/jest",
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver",
    transform: {
      ...assetTransforms,
      "\\.m?[jt]sx?$": ["<rootDir>/test/phone/support/transformer.js", { platform }],
    },
    transformIgnorePatterns: [],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setup.ts"],
  };
}

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 180_000, watchman: false };
