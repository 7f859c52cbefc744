import type { Inbox } from "../../src/ports/inbox";
import { incomingFile } from "./files";
import { listen } from "./listen";

export const browserInbox = (): Inbox => ({
  onFiles: (listener) =>
    listen(window, ["dragover", "drop"], (event) => {
      const { dataTransfer } = event as DragEvent;
      if (!dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      if (event.type === "drop") listener(Array.from(dataTransfer.files, incomingFile));
    }),
});
