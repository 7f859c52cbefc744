class TextEncoder {
  encode = (text = "") => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
}

const getRandomValues = (array) =>
  Object.assign(
    array,
    array.map(() => Math.random() * 256),
  );

Object.assign(globalThis, {
  self: globalThis,
  window: globalThis,
  process: { env: {} },
  console: { log: print, warn: print, error: print },
  crypto: { getRandomValues },
  TextEncoder,
  // Chai only needs these two to exist.
  Event: class {},
  EventTarget: class {
    addEventListener() {}
    dispatchEvent() {}
  },
});
