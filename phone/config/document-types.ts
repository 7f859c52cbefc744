const OPEN_XML_MIME = "application/vnd.openxmlformats-officedocument";

/** What each allowed type is called on Android and on iOS. */
export const DOCUMENT_TYPES = {
  jpg: ["image/jpeg", "public.jpeg"],
  png: ["image/png", "public.png"],
  pdf: ["application/pdf", "com.adobe.pdf"],
  txt: ["text/plain", "public.plain-text"],
  doc: ["application/msword", "com.microsoft.word.doc"],
  docx: [`${OPEN_XML_MIME}.wordprocessingml.document`, "org.openxmlformats.wordprocessingml.document"],
  xls: ["application/vnd.ms-excel", "com.microsoft.excel.xls"],
  xlsx: [`${OPEN_XML_MIME}.spreadsheetml.sheet`, "org.openxmlformats.spreadsheetml.sheet"],
  ppt: ["application/vnd.ms-powerpoint", "com.microsoft.powerpoint.ppt"],
  pptx: [`${OPEN_XML_MIME}.presentationml.presentation`, "org.openxmlformats.presentationml.presentation"],
  zip: ["application/zip", "public.zip-archive"],
  pkpass: ["application/vnd.apple.pkpass", "com.apple.pkpass-data"],
  pkpasses: ["application/vnd.apple.pkpasses", "com.apple.pkpasses-data"],
  ics: ["text/calendar", "com.apple.ical.ics"],
  eml: ["message/rfc822", "com.apple.mail.email"],
  html: ["text/html", "public.html"],
  webp: ["image/webp", "org.webmproject.webp"],
  heic: ["image/heic", "public.heic"],
} as const;

export const MIME_TYPES = [
  ...Object.values(DOCUMENT_TYPES).map(([mimeType]) => mimeType),
  // What senders also call them. Most mail apps have no name at all for a pass.
  "application/octet-stream",
  "application/x-zip-compressed",
  "application/ics",
  "image/heif",
];

export const APPLE_TYPES = [
  ...Object.values(DOCUMENT_TYPES).map(([, appleType]) => appleType),
  "com.apple.pkpass",
  "public.email-message",
];
