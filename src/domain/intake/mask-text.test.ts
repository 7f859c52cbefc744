import fc from "fast-check";
import { expect, it } from "vitest";
import { maskText } from "./mask-text";

it.each([
  ["Write to ngozi.okafor+trips@mail.example.co.uk.", "Write to [e-mail]."],
  ["From: Jörg <jörg@büro.example>", "From: Jörg <[e-mail]>"],
  ["https://air.example/stop?who=ada%40example.com&x=1", "https://air.example/stop?who=[e-mail]&x=1"],
  ["Paid 4111 1111 1111 1111 12/29", "Paid [card] 12/29"],
  ["5555-5555-5555-4444", "[card]"],
  ["3782 822463 10005", "[card]"],
  ["4111111111111111 318.40 EUR", "[card] 318.40 EUR"],
  ["FP CCVI4111111111111111/1229", "FP CCVI[card]/1229"],
  ["Card: 4111 1111 1111 1112", "Card: [card]"],
  ["Visa **** **** **** 4242, XXXXXXXXXXXX4242, •••• 4242", "Visa [card], [card], [card]"],
  ["Mastercard ending in 4444", "Mastercard ending in [card]"],
  ["+351 21 555 0134", "[phone]"],
  ["+49 (0)30 5550-1234, daily 08:00-20:00", "[phone], daily 08:00-20:00"],
  ["(415) 555-0132 or 1-800-555-0199", "[phone] or [phone]"],
  ["01 23 45 67 89 ou 01.23.45.67.89", "[phone] ou [phone]"],
  ["020 7946 0958", "[phone]"],
  ["0151 23456789", "[phone]"],
  ["Tel.: 21 555 0134", "Tel.: [phone]"],
  ["Telefon\n55501234", "Telefon\n[phone]"],
  ["Reservations: 020 7946 0958", "Reservations: [phone]"],
  ["電話 ０３－５５５０－１２３４", "電話 [phone]"],
])("masks %j", (text, masked) => {
  expect(maskText(text)).toBe(masked);
});

it.each([
  "10.05.2027 12:45 - 10.05.2027 15:25",
  "01/05/2027 0855 1130",
  "01.05.27 08.55 11.30",
  "2027-05-10T12:45:00+02:00",
  "06:40 +1 11.05.2027",
  "TP 0533 Y 10MAY BERLIS HK1 0855 1130 320",
  "Ticket number 047-2134567890",
  "047 2134567890",
  "2204111111111116".slice(0, 13),
  "E-ticket 4111111111111111",
  "Booking number: 0412345678",
  "Confirmation 4123.456.789",
  "Total 1 150,32 EUR",
  "Hotel 5550123",
  "Boarding card 2202134567890",
])("leaves %j alone", (text) => {
  expect(maskText(text)).toBe(text);
});

it("keeps any date and time that stands next to a phone number", () => {
  const days = fc.date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(days, fc.constantFrom(".", "/", "-"), (day, mark) => {
      const [date, time] = day.toISOString().slice(0, 16).split("T");
      for (const written of [date, date.split("-").reverse().join(mark)])
        expect(maskText(`Tel +351 21 555 0134 ${written} ${time}`)).toBe(`Tel [phone] ${written} ${time}`);
    }),
  );
});

it.each(["1", "1 ", "a", "a@", "x", "* ", "+1-", "a."])("gets through half a megabyte of %j", (piece) => {
  expect(maskText(`${piece.repeat(500_000 / piece.length)}\nada@example.com`)).toMatch(/\n\[e-mail\]$/);
});
