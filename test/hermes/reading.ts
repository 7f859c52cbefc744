import { readDocument } from "../../src/readers/read-document";
import { visibleText } from "../../src/readers/visible-text";
import { bytesOf, pkpassOf } from "../support/booking-files";
import { expect, test } from "./runner";

const today = "2027-05-01";
const expectedOf = (name) => JSON.parse(FIXTURES[name.replace(/\..*/, ".expected.json")]);
const withoutDoubts = ({ doubts: _, ...facts }) => facts;

for (const [name, text] of Object.entries(FIXTURES).filter(([name]) => !name.endsWith(".expected.json"))) {
  test(`reads ${name}`, async () => {
    const file = name.endsWith(".pass.json")
      ? { name: "a.pkpass", bytes: pkpassOf(text) }
      : { name, bytes: bytesOf(text) };
    expect(await readDocument(file, { today })).toMatchObject({
      problems: [],
      findings: expectedOf(name).map(withoutDoubts),
    });
  });
}

test("reads an e-mail in an old charset, and its attachment", async () => {
  const bytes = bytesOf(
    [
      "MIME-Version: 1.0\nContent-Type: multipart/mixed; boundary=part\n",
      "Content-Type: text/plain; charset=windows-1251\nContent-Transfer-Encoding: quoted-printable\n\n=C1=E8=EB=E5=F2",
      `Content-Type: text/calendar\nContent-Transfer-Encoding: base64\n\n${btoa(String.fromCharCode(...bytesOf(FIXTURES["flight-in-utc.ics"])))}\n--part--`,
    ].join("\n--part\n"),
  );
  expect(await visibleText("email", bytes)).toContain("Билет");
  const { findings } = await readDocument({ name: "booking.eml", bytes }, { today });
  expect(findings).toMatchObject(expectedOf("flight-in-utc.ics").map(withoutDoubts));
});

test("reads a flight from plain text", async () => {
  const bytes = bytesOf("Flight TP533 10 May 2027 Berlin (BER) 12:45 - Lisbon (LIS) 15:25");
  const { findings } = await readDocument({ name: "booking.txt", bytes }, { today });
  expect(findings).toMatchObject([{ start: "2027-05-10T12:45", startZone: "Europe/Berlin" }]);
});
