import type { Sharing } from "../../src/ports/sharing";
import { startDownload } from "./download";

const PRINT_FRAME_ID = "print-frame";

async function printPage(name: string, html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: PRINT_FRAME_ID,
    title: name,
    srcdoc: html,
    inert: true,
  });
  // No allow-scripts: nothing in the page may run.
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

const copyText = (text: string) => navigator.clipboard.writeText(text);

export const browserSharing: Sharing = {
  createFile: startDownload,
  async shareText(text) {
    if (!navigator.share) return copyText(text).then(() => "copied");
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== "AbortError") throw error;
    });
    return "shared";
  },
  copyText,
  openLink: async (url) => void open(url, "_blank", "noopener,noreferrer"),
  printPage,
};
