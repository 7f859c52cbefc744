import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";
import { withExtension } from "../../src/domain/documents/file-type";
import type { Sharing } from "../../src/ports/sharing";
import { append, removeIfThere, scratchFile } from "./disk";

/** At three bytes each, these and an extension fit a file system's 255. */
const MAX_STEM_LENGTH = 80;

const LETTER_COUNTRIES = ["US", "CA", "MX", "PH", "CL", "CO", "VE"];
const PAPER_POINTS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** Android takes its margins from the page's own CSS. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function safeFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? "";
  const stem = name
    .slice(0, Math.min(name.length - extension.length, MAX_STEM_LENGTH))
    .replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, "_")
    .replace(/^[.\s]+/, "");
  return `${stem || "Document"}${extension}`;
}

export const phoneSharing: Sharing = {
  async createFile(name, mimeType) {
    const file = scratchFile(safeFileName(name));
    file.create();
    return {
      write: async (chunk) => append(file, chunk),
      // The file stays in the cache, since the chosen app may read it after the sheet has closed.
      finish: () => shareAsync(file.uri, { mimeType }),
      abandon: async () => removeIfThere(file),
    };
  },
  async shareText(message) {
    await Share.share({ message });
    return "shared";
  },
  copyText: async (text) => void (await setStringAsync(text)),
  openLink: async (url) => void (await openBrowserAsync(url)),
  async printPage(name, html) {
    const paper = LETTER_COUNTRIES.includes(getLocales()[0].regionCode ?? "") ? "letter" : "a4";
    const printed = await printToFileAsync({ html, ...PAPER_POINTS[paper], margins: IOS_MARGINS });
    const file = scratchFile(safeFileName(withExtension(name, "pdf")));
    new File(printed.uri).moveSync(file);
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },
};
