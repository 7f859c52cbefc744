// Babel is most of a cold run, so only what needs Expo's preset goes through it.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { createTransformer } = require("babel-jest");
const esbuild = require("esbuild");

const NEEDS_BABEL = /node_modules[\\/](@react-native|react-native|expo(?!-router)|@expo|jest-expo)/;
const ES_MODULE = /(^|[;}])\s*(import|export)[\s{*]/m;
const NAMES_PLATFORM = /EXPO_OS|["']use dom["']/;

const hash = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const toolsKey = hash(
  readFileSync(__filename),
  require("babel-preset-expo/package.json").version,
  esbuild.version,
);

/** The two things that the app asks of Metro and Jest lacks: import() and require.context. */
const metroCalls = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const [target] = call.node.arguments;
      if (call.get("callee").isImport()) {
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${target}))`);
      } else if (call.get("callee").matchesPattern("require.context")) {
        call.replaceWith(template.expression.ast`globalThis.requireContext(__dirname, ${target})`);
      }
    },
  },
});

exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({
    presets: ["babel-preset-expo"],
    plugins: [metroCalls],
    caller: { name: "metro", bundler: "jest", platform },
  });
  return {
    getCacheKey: (source, path) => hash(toolsKey, path, source, NAMES_PLATFORM.test(source) && platform),
    process(source, path, options) {
      if (!path.includes("node_modules") || NEEDS_BABEL.test(path) || NAMES_PLATFORM.test(source)) {
        return babel.process(source, path, options);
      }
      if (!ES_MODULE.test(source)) return { code: source };
      return {
        code: esbuild.transformSync(source, { format: "cjs", supported: { "dynamic-import": false } }).code,
      };
    },
  };
};
