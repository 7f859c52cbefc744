import fc from "fast-check";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { Refusal } from "../refusal";
import { sniffFile, withExtension } from "./file-type";

const bytes = (text) => new Uint8Array(Buffer.from(text, "latin1"));
const zip = (...names) => zipSync(Object.fromEntries(names.map((name) => [name, bytes("x")])));

function compoundFile(streamName) {
  const file = Buffer.alloc(1024);
  file.write("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "latin1");
  file.writeUInt16LE(9, 30);
  file.write(streamName, 512 + 128, "utf16le");
  return new Uint8Array(file);
}

const PDF = bytes("%PDF-1.7\n");
const PROGRAM = bytes("MZ\x90\x00\x03\x00");

test.each([
  ["ticket.pdf", PDF, "pdf"],
  ["download", PDF, "pdf"],
  ["GetTicket.aspx", PDF, "pdf"],
  ["ticket.PDF", bytes("Notice: undefined index\n%PDF-1.4"), "pdf"],
  ["screenshot.jpg", bytes("\x89PNG\r\n\x1a\n"), "png"],
  ["photo.jpeg", bytes("\xff\xd8\xff\xe1"), "jpg"],
  ["IMG_0001.jpg", bytes("\0\0\0\x18ftypheic"), "heic"],
  ["map.webp", bytes("RIFF\n\0\0\0WEBPVP8 "), "webp"],
  ["pass.zip", zip("pass.json", "icon.png"), "pkpass"],
  ["family", zip("1.pkpass", "2.pkpass"), "pkpasses"],
  ["plan.doc", zip("word/document.xml"), "docx"],
  ["costs.xlsx", zip("xl/workbook.xml"), "xlsx"],
  ["talk.pptx", zip("ppt/presentation.xml"), "pptx"],
  ["all.zip", zip("a.pdf", "b.pkpass"), "zip"],
  ["plan", compoundFile("WordDocument"), "doc"],
  ["locked.xlsx", compoundFile("EncryptedPackage"), "xlsx"],
  ["invite.txt", bytes("\xef\xbb\xbfBEGIN:VCALENDAR\r\n"), "ics"],
  ["message", bytes("From: a@example.com\r\nMIME-Version: 1.0\r\n\r\nHello"), "eml"],
  ["pasted.txt", bytes("From: Berlin\nTo: Lisbon\n\nSeat 4A"), "txt"],
  ["booking.htm", bytes("<div>Booked</div>"), "html"],
  ["Booking 10.05.2027", bytes("Caf\xe9 at 8"), "txt"],
  ["printout.txt", bytes("Seat 4A\0"), "txt"],
  ["notepad.txt", new Uint8Array(Buffer.from("\ufeff沖縄", "utf16le")), "txt"],
])("%s is taken for what it is", (name, content, extension) => {
  expect(sniffFile(name, content).extension).toBe(extension);
});

test.each([
  ["setup.exe", PROGRAM],
  ["setup.pdf", PROGRAM],
  ["setup.txt", PROGRAM],
  ["ticket.pdf.exe", PDF],
  ["app.apk", zip("classes.dex")],
  ["book.epub", zip("mimetype")],
  ["mail.msg", compoundFile("__substg1.0")],
  ["ticket.pdf", bytes("<!DOCTYPE html><title>Sign in</title>")],
  ["drawing.svg", bytes("<svg/>")],
])("%s is refused with the allowed types", (name, content) => {
  expect(() => sniffFile(name, content)).toThrow(
    expect.objectContaining({
      detail: expect.stringContaining("jpg, jpeg, png, pdf, txt, doc, docx, xls, xlsx, ppt, pptx, zip"),
    }),
  );
});

test("an empty file is refused as empty", () => {
  expect(() => sniffFile("ticket.pdf", bytes(""))).toThrow("This file is empty");
});

test("any bytes after any signature give a type or a refusal", () => {
  const signatures = fc.constantFrom("", "PK\x03\x04", "PK\x05\x06", "\xd0\xcf\x11\xe0", "\xff\xfe");
  fc.assert(
    fc.property(fc.string(), signatures, fc.uint8Array({ size: "medium" }), (name, signature, rest) => {
      try {
        expect(sniffFile(name, new Uint8Array([...bytes(signature), ...rest])).mimeType).toContain("/");
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
    }),
  );
});

test("a name gains an extension only when its own is missing or wrong", () => {
  expect(withExtension("photo.JPEG", "jpg")).toBe("photo.JPEG");
  expect(withExtension("Outbound", "pdf")).toBe("Outbound.pdf");
});
