import { dequal } from "dequal";
import { Paths } from "expo-file-system";
import { clearInitialURL, getLinkingURL } from "expo-linking";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import pLimit from "p-limit";
import { AppState, Linking, Platform } from "react-native";
import { isOpenedFile } from "../../src/domain/launch-url";
import { Refusal } from "../../src/domain/refusal";
import { bytesSource } from "../../src/ports/file-store";
import type { Inbox } from "../../src/ports/inbox";
import type { IncomingFile } from "../../src/ports/pickers";
import { takeOver } from "./disk";

const sharedText = (text: string): IncomingFile => ({
  ...bytesSource(new TextEncoder().encode(text)),
  name: "Shared text.txt",
  mimeType: "text/plain",
});

/** Goes the way of any other file, so that the traveler is told and the rest still arrive. */
const lostFile = (name: string, cause: unknown): IncomingFile => ({
  name,
  size: 0,
  read: () =>
    Promise.reject(
      new Refusal("This file did not arrive", "Save it on the phone first, then import it.", { cause }),
    ),
});

function receivedFile(uri: string, mimeType?: string): IncomingFile {
  const name = Paths.basename(uri);
  try {
    return { ...takeOver(uri), name, mimeType };
  } catch (error) {
    return lostFile(name, error);
  }
}

async function filesOf(payloads: SharePayload[]): Promise<IncomingFile[]> {
  // Resolving is how Android's files get copied and named, but it would also fetch a shared link.
  if (Platform.OS === "android" && payloads.every(({ shareType }) => shareType !== "url")) {
    return (await getResolvedSharedPayloadsAsync()).map(({ contentUri, value, mimeType }) =>
      contentUri ? receivedFile(contentUri, mimeType) : sharedText(value),
    );
  }
  return payloads.map(({ shareType, value, mimeType }) =>
    shareType === "text" || shareType === "url" ? sharedText(value) : receivedFile(value, mimeType),
  );
}

async function takeShared(): Promise<IncomingFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  const files = await filesOf(payloads).catch((error) => [lostFile("Shared file", error)]);
  // Another share may have come while a cloud drive was still sending this one.
  if (dequal(getSharedPayloads(), payloads)) clearSharedPayloads();
  return files;
}

/** iOS has put a copy in the app's own folder. On Android "Open with" arrives as a share (see phone/config). */
function takeOpened(url: string | null): IncomingFile[] {
  if (Platform.OS !== "ios" || !url || !isOpenedFile(url)) return [];
  clearInitialURL();
  return [receivedFile(url)];
}

export function phoneInbox(): Inbox {
  const inTurn = pLimit(1);
  const listeners = new Set<(files: IncomingFile[]) => void>();
  const waiting: IncomingFile[] = [];

  function collect(url: string | null): void {
    waiting.push(...takeOpened(url));
    void inTurn(async () => {
      waiting.push(...(await takeShared()));
      if (waiting.length === 0 || listeners.size === 0) return;
      const files = waiting.splice(0);
      for (const listener of listeners) listener(files);
    });
  }

  return {
    onFiles(listener) {
      listeners.add(listener);
      const subscriptions = [
        Linking.addEventListener("url", ({ url }) => collect(url)),
        // iOS may refuse the share extension's call to open the app, and the share then waits for the traveler.
        AppState.addEventListener("change", (state) => state === "active" && collect(null)),
      ];
      collect(getLinkingURL());
      return () => {
        listeners.delete(listener);
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
