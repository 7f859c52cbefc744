import fc from "fast-check";
import { expect, test } from "vitest";
import { hostOf, linkProblem, parseLink } from "./link";

test.each([
  [" https://example.com/t?id=4#seat\n", "https://example.com/t?id=4#seat"],
  ["Http://Example.com", "http://Example.com"],
  ["www.example.com/ticket", "https://www.example.com/ticket"],
  ["https://例え.jp/切符", "https://例え.jp/切符"],
])("%j is a link", (typed, url) => {
  expect(parseLink(typed)).toBe(url);
});

test.each([
  "",
  "my ticket",
  "https://",
  "ftp://example.com",
  "javascript:alert(1)",
  "file:///etc",
  "a@example.com",
])("%j is refused", (typed) => {
  expect(() => parseLink(typed)).toThrow("http or https");
});

test("a link is named after the host that it really opens", () => {
  expect(hostOf("https://airline.example@www.other.example/ticket")).toBe("other.example");
});

test("whatever is accepted starts with http or https", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.webUrl(), fc.domain()),
      (typed) => Boolean(linkProblem(typed)) || /^https?:\/\/\S+$/.test(parseLink(typed)),
    ),
  );
});
