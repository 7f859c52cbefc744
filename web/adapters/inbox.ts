import type { Inbox } from "../../src/ports/inbox";
import type { IncomingFile } from "../../src/ports/pickers";
import { incomingFile } from "./files";
import { listen } from "./listen";
import { takeShares } from "./shares";

/** Chromium hands an installed app the files that were opened with it. */
interface LaunchQueue {
  setConsumer(consumer: (launch: { files: readonly FileSystemFileHandle[] }) => void): void;
}

/** Text counts only where there is no file: beside one it is just its name or a caption. */
const filesOrText = (files: File[], name: string, text: string): File[] =>
  files.length > 0 || !text.trim() ? files : [new File([text], name, { type: "text/plain" })];

function sharedFiles(form: FormData): File[] {
  const files = form.getAll("files").flatMap((file) => (file instanceof File && file.name ? file : []));
  const text = ["title", "text", "url"].flatMap((field) => form.get(field) || []).join("\n");
  return filesOrText(files, "Shared text.txt", text);
}

const isTextField = (target: EventTarget | null) =>
  target instanceof Element && target.matches("input, textarea");

function transferredFiles(event: Event): File[] {
  const isPaste = event instanceof ClipboardEvent;
  const data = isPaste ? event.clipboardData : (event as DragEvent).dataTransfer;
  if (!data || (isPaste ? isTextField(event.target) : !data.types.includes("Files"))) return [];
  // Otherwise the browser leaves the app to show the dropped file.
  event.preventDefault();
  return event.type === "dragover"
    ? []
    : filesOrText(Array.from(data.files), "Pasted text.txt", data.getData("text/plain"));
}

export function browserInbox(): Inbox {
  const listeners = new Set<(files: IncomingFile[]) => void>();
  const waiting: File[] = [];

  function deliver(files: File[]): void {
    waiting.push(...files);
    if (waiting.length === 0 || listeners.size === 0) return;
    const arrived = waiting.splice(0).map(incomingFile);
    for (const listener of listeners) listener(arrived);
  }

  listen(window, ["dragover", "drop", "paste"], (event) => deliver(transferredFiles(event)));
  takeShares().then((forms) => deliver(forms.flatMap(sharedFiles)), console.warn);
  (window as { launchQueue?: LaunchQueue }).launchQueue?.setConsumer(({ files }) => {
    Promise.all(files.map((handle) => handle.getFile())).then(deliver, console.warn);
  });

  return {
    onFiles(listener) {
      listeners.add(listener);
      deliver([]);
      return () => listeners.delete(listener);
    },
  };
}
