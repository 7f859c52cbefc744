// The phone's. web/ and dev/ have their own.
const { execFileSync } = require("node:child_process");
const { getDefaultConfig } = require("expo/metro-config");

// The engine's page is an asset of the bundle, and every kind of phone build passes through here.
execFileSync(process.execPath, [require.resolve("tsx/cli"), "scripts/build-engine.ts"], { cwd: __dirname });

const config = getDefaultConfig(__dirname);

// A module then runs when it is first used, so screens and readers cost nothing at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
