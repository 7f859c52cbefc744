const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { createProxyMiddleware } = require("http-proxy-middleware");

const config = getDefaultConfig(__dirname);

// The browser app talks only to its own origin, as it does in production.
const backend = createProxyMiddleware({
  target: process.env.DEV_BACKEND_URL,
  pathFilter: ["/api", "/healthz"],
});
const enhanceMiddleware = (metro) => (request, response, next) =>
  backend(request, response, () => metro(request, response, next));

module.exports = {
  ...config,
  watchFolders: [path.dirname(__dirname)],
  server: { ...config.server, enhanceMiddleware },
};
