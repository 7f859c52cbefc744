/**
 * zip.js has import() calls for features that we never use. Hermes cannot even compile them, and in a
 * browser they split off a bundle that delays the first paint.
 */
const withoutImportCalls = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWith(
        template.expression.ast`Promise.reject(new Error("This part of zip.js is not bundled"))`,
      );
    },
  },
});

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [{ test: (path) => Boolean(path?.includes("@zip.js")), plugins: [withoutImportCalls] }],
};
