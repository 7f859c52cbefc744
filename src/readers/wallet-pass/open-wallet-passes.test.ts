import fc from "fast-check";
import { expect, test } from "vitest";
import { bytesOf, pkpassOf, zipOf } from "../../../test/support/booking-files";
import { Refusal } from "../../domain/refusal";
import { LIMITS } from "../limits";
import { openWalletPasses } from "./open-wallet-passes";

const qr = (message, messageEncoding = "iso-8859-1") => ({
  format: "PKBarcodeFormatQR",
  message,
  messageEncoding,
});
const open = async (json, files, locale) => (await openWalletPasses(pkpassOf(json, files), locale))[0];

test("gives the pass's colours, pictures, fields and back", async () => {
  const { pass } = await open(
    {
      organizationName: "Fjord Rail",
      description: "Ticket",
      backgroundColor: "rgb(0, 75, 147)",
      foregroundColor: "#FFF",
      labelColor: "rgba(255, 173, 0, 0.75)",
      barcodes: [
        { format: "PKBarcodeFormatUnheardOf", message: "x" },
        { ...qr("A1"), altText: "No. 1" },
      ],
      boardingPass: {
        transitType: "PKTransitTypeTrain",
        headerFields: [
          {
            key: "at",
            value: "2027-05-10T08:00+02:00",
            dateStyle: "PKDateStyleNone",
            timeStyle: "PKDateStyleShort",
          },
        ],
        auxiliaryFields: [
          { key: "fare", label: "Fare", value: 49.5, currencyCode: "NOK" },
          { key: "spacer", value: " " },
        ],
        backFields: [{ key: "help", attributedValue: "Call <a href='tel:1'>us</a>\nany day" }],
      },
    },
    { "logo.png": "small", "logo@2x.png": "sharp" },
  );
  expect(pass).toEqual({
    style: "boardingPass",
    transit: "train",
    organization: "Fjord Rail",
    description: "Ticket",
    altText: "No. 1",
    colours: { background: "#004b93", foreground: "#ffffff", label: "#ffad00" },
    images: { logo: btoa("sharp") },
    fields: {
      header: [{ key: "at", value: "2027-05-10T08:00+02:00", shows: "time" }],
      primary: [],
      secondary: [],
      auxiliary: [{ key: "fare", label: "Fare", value: "49.5", currency: "NOK" }],
      back: [{ key: "help", value: "Call us\nany day" }],
    },
  });
});

test.each([
  ["de-AT", 'Flugsteig "Süd"'],
  ["pt-BR", "Portão"],
  ["pt-PT", "Porta"],
  ["ja-JP", "Gate"],
])("translates for %s", async (locale, label) => {
  const files = {
    "de.lproj/pass.strings": new Uint8Array(
      Buffer.from('\ufeff/* "gate" = "no"; */\n"gate" = "Flugsteig \\"Süd\\"";', "utf16le"),
    ),
    "pt.lproj/pass.strings": 'gate = "Porta"; // short',
    "pt-BR.lproj/pass.strings": '"gate"="Port\\U00e3o";',
    "en.lproj/pass.strings": '"gate" = "Gate";',
  };
  const { pass } = await open(
    { generic: { primaryFields: [{ key: "g", label: "gate", value: "7" }] } },
    files,
    locale,
  );
  expect(pass.fields.primary[0].label).toBe(label);
});

test.each([
  ["a trailing comma", bytesOf('{"description":"a,, b",}')],
  ["doubled commas", bytesOf('{"x":[1,,2],,"description":"a,, b"}')],
  ["a BOM", bytesOf('\ufeff{"description":"a,, b"}')],
  ["UTF-16", new Uint8Array(Buffer.from('\ufeff{"description":"a,, b"}', "utf16le"))],
])("opens a pass.json with %s", async (_, json) => {
  expect((await openWalletPasses(zipOf({ "pass.json": json })))[0].pass.description).toBe("a,, b");
});

test("a bundle gives every pass, though they share a serial number", async () => {
  const bundle = zipOf(
    Object.fromEntries(
      ["A", "B", "C"].map((code) => [`${code}.pkpass`, pkpassOf({ serialNumber: "1", barcode: qr(code) })]),
    ),
  );
  expect((await openWalletPasses(bundle)).map(({ barcode }) => barcode.bytes[0])).toEqual([65, 66, 67]);
});

test.each([
  ["utf-8", "é ", [0xc3, 0xa9, 0x20]],
  ["windows-1252", "€", [0x80]],
  ["Shift_JIS", "あ", [0x82, 0xa0]],
  ["iso-8859-1", "あ", [0xe3, 0x81, 0x82]],
])("encodes a %s message", async (encoding, message, bytes) => {
  expect([...(await open({ barcode: qr(message, encoding) })).barcode.bytes]).toEqual(bytes);
});

test("keeps every byte of a binary code", async () => {
  const bytes = Array.from({ length: 256 }, (_, byte) => byte);
  expect([...(await open({ barcode: qr(String.fromCharCode(...bytes)) })).barcode.bytes]).toEqual(bytes);
});

test("refuses what is damaged, no pass, or too large once unpacked", async () => {
  await expect(openWalletPasses(pkpassOf({}).slice(0, 40))).rejects.toThrow(Refusal);
  await expect(openWalletPasses(zipOf({ "a.txt": "hello" }))).rejects.toThrow("not a Wallet pass");
  const nearlySpent = { spentBytes: LIMITS.unpackedBytes - 1000 };
  const heavy = pkpassOf({}, { "logo.png": new Uint8Array(100_000) });
  await expect(openWalletPasses(heavy, "en", nearlySpent)).rejects.toThrow("100 MB");
});

test("opens whatever values a pass.json holds", async () => {
  const odd = fc.jsonValue({ maxDepth: 2 });
  const fields = fc.array(fc.oneof(odd, fc.record({ key: odd, label: odd, value: odd })), { maxLength: 3 });
  const json = fc.record({
    description: odd,
    barcodes: odd,
    labelColor: odd,
    eventTicket: fc.record({ backFields: fields }),
  });
  await fc.assert(
    fc.asyncProperty(json, async (written) => {
      const { pass } = await open(written);
      expect(
        [pass.description, ...pass.fields.back.map(({ value }) => value)].every(
          (text) => typeof text === "string",
        ),
      ).toBe(true);
    }),
    { numRuns: 40 },
  );
});
