const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

exports.browserMetroConfig = (entryFolder) => {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [path.dirname(entryFolder)];
  // A module then runs when it is first used, so that readers and airports cost nothing at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
