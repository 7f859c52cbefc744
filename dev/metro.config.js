const { createProxyMiddleware } = require("http-proxy-middleware");
const { browserMetroConfig } = require("../web/metro-base");

const config = browserMetroConfig(__dirname);

// The browser app talks only to its own origin, as it does in production.
const backend = createProxyMiddleware({
  target: process.env.DEV_BACKEND_URL,
  pathFilter: ["/api", "/healthz"],
});
const enhanceMiddleware = (metro) => (request, response, next) =>
  backend(request, response, () => metro(request, response, next));

module.exports = {
  ...config,

  server: { ...config.server, enhanceMiddleware },
};
