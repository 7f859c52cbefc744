import { expect, test } from "vitest";
import { bytesOf } from "../../test/support/booking-files";
import { visibleText } from "./visible-text";

test("a page gives what is seen, with a row's cells side by side", async () => {
  const page = `<title>Tab</title><style>p{}</style><script>alert(1)</script><div style="display: none">Teaser</div>
    <p>Hello&nbsp;<b>Ngozi</b></p>
    <table><tr><td>Lisbon<br>08&zwnj;:00</td><td>&nbsp;</td><td>Oslo<br>13:05</td></tr></table>`;
  expect(await visibleText("html", bytesOf(page))).toBe("Hello Ngozi\nLisbon\tOslo\n08:00\t13:05");
});

test.each([
  ["AC404<sup>1</sup>", "AC404 1"],
  ["10<sup>th</sup> May", "10th May"],
  ["<span>Calgary</span><span>YYC</span>", "Calgary YYC"],
  ["<span>Cal</span><span>gary</span> <b>1</b><b>8:40</b>", "Calgary 18:40"],
  ['<span style="display:block">Mar 10</span><span style="display:block">6:40</span>', "Mar 10\n6:40"],
])("%s is seen as %j", async (markup, text) => {
  expect(await visibleText("html", bytesOf(`<p>${markup}</p>`))).toBe(text);
});

test("a page is read in the charset that it declares", async () => {
  const page = Buffer.from('<meta charset="iso-8859-1"><p>Zürich', "latin1");
  expect(await visibleText("html", page)).toBe("Zürich");
});

test("a page nested without end is refused", async () => {
  await expect(visibleText("html", bytesOf("<b>".repeat(100_000)))).rejects.toThrow("500 deep");
});

test("an e-mail gives its sender, subject and body", async () => {
  const email = [
    "From: Fjord Rail <post@example.com>",
    "Subject: =?utf-8?Q?Billett_til_Bod=C3=B8?=",
    "Content-Type: text/plain; charset=iso-8859-1",
    "Content-Transfer-Encoding: quoted-printable",
    "",
    "God tur til Bod=F8",
  ].join("\r\n");
  expect(await visibleText("email", bytesOf(email))).toBe(
    "From: Fjord Rail\nSubject: Billett til Bodø\n\nGod tur til Bodø",
  );
});

test("a calendar gives each entry with its times", async () => {
  const calendar = [
    "BEGIN:VCALENDAR",
    "BEGIN:VEVENT",
    "SUMMARY:Fado\\, live",
    "DTSTART;TZID=GMT Standard Time:20270510T210000",
    "DURATION:PT2H",
    "DESCRIPTION:Doors open ear",
    " ly.\\nBring ID",
    "and a coat",
    "END:VEVENT",
  ].join("\r\n");
  expect(await visibleText("calendar", bytesOf(calendar))).toBe(
    "Fado, live\n2027-05-10 21:00 Europe/London – 2027-05-10 23:00 Europe/London\nDoors open early.\nBring ID\nand a coat",
  );
});
