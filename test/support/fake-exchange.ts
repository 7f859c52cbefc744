import { bytesSource } from "../../src/ports/file-store";
import { signal } from "./fake-device";

export const incomingFile = (name, content, mimeType = undefined) => ({
  name,
  mimeType,
  ...bytesSource(typeof content === "string" ? new TextEncoder().encode(content) : content),
});

/** Every picker answers with the files last given to `choose`. */
export function fakePickers() {
  const chosen = [];
  const pick = async () => chosen.splice(0);
  return { choose: (...files) => chosen.push(...files), pickFiles: pick, pickPhotos: pick, takePhoto: pick };
}

export function fakeInbox() {
  const { subscribe, emit } = signal();
  return { onFiles: subscribe, deliver: (...files) => emit(files) };
}

/** Keeps all that left the app in `sent`. */
export function fakeSharing() {
  const sent = { files: [], texts: [], copied: [], links: [], pages: [] };
  return {
    sent,
    async createFile(name, mimeType) {
      const chunks = [];
      return {
        write: async (chunk) => void chunks.push(new Uint8Array(chunk)),
        finish: async () =>
          void sent.files.push({ name, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) }),
        async abandon() {},
      };
    },
    async shareText(text) {
      sent.texts.push(text);
      return "shared";
    },
    copyText: async (text) => void sent.copied.push(text),
    openLink: async (url) => void sent.links.push(url),
    printPage: async (name, html) => void sent.pages.push({ name, html }),
  };
}
