// The phone's. web/ and dev/ use Expo's default.

/** zip.js can load a codec from a URL, which we never ask for. Hermes cannot even compile the call. */
const withoutImportCalls = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWith(template.expression.ast`Promise.reject(new Error("Hermes has no import()"))`);
    },
  },
});

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [{ test: (path) => Boolean(path?.includes("@zip.js")), plugins: [withoutImportCalls] }],
};
