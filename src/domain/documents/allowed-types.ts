import type { AttachmentKind } from "../records/attachment";

const OPEN_XML = "application/vnd.openxmlformats-officedocument";

export const TYPES = {
  jpg: ["image", "image/jpeg"],
  png: ["image", "image/png"],
  pdf: ["pdf", "application/pdf"],
  txt: ["txt", "text/plain"],
  doc: ["office", "application/msword"],
  docx: ["office", `${OPEN_XML}.wordprocessingml.document`],
  xls: ["office", "application/vnd.ms-excel"],
  xlsx: ["office", `${OPEN_XML}.spreadsheetml.sheet`],
  ppt: ["office", "application/vnd.ms-powerpoint"],
  pptx: ["office", `${OPEN_XML}.presentationml.presentation`],
  zip: ["zip", "application/zip"],
  pkpass: ["pass", "application/vnd.apple.pkpass"],
  pkpasses: ["pass", "application/vnd.apple.pkpasses"],
  ics: ["calendar", "text/calendar"],
  eml: ["email", "message/rfc822"],
  html: ["html", "text/html"],
  webp: ["image", "image/webp"],
  heic: ["image", "image/heic"],
} as const satisfies Record<string, readonly [AttachmentKind, string]>;

export type Extension = keyof typeof TYPES;

export const ALLOWED_TYPES = Object.keys(TYPES).join(", ").replace("jpg", "jpg, jpeg");

export const isAllowed = (extension: string): extension is Extension =>
  Object.keys(TYPES).includes(extension);
