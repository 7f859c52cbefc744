/** A file on its way out of the app. Nobody sees it before `finish`. */
export interface OutgoingFile {
  write(chunk: Uint8Array): Promise<void>;
  /** Opens the share sheet or starts the download. The system does not say whether the traveler kept it. */
  finish(): Promise<void>;
  abandon(): Promise<void>;
}

/** Ways out of the app. */
export interface Sharing {
  /** `name` is the traveler's text, which the adapter makes safe for its file system. */
  createFile(name: string, mimeType: string): Promise<OutgoingFile>;
  /** Resolves to "copied" where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<"shared" | "copied">;
  copyText(text: string): Promise<void>;
  /** In the in-app browser, or a new tab. */
  openLink(url: string): Promise<void>;
  /** `html` is a whole page that needs no network. The phone shares it as a PDF; the browser prints it. */
  printPage(name: string, html: string): Promise<void>;
}
