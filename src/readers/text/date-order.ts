import type { IsoDate } from "../../domain/time/dates";
import { candidatesOf, fitsWeekday, type Order, remoteness } from "./date-candidates";
import { textOf } from "./layout/rows";
import { cheapest } from "./lists";
import type { DateToken, Page } from "./page";

const ORDERS: Order[] = ["day-first", "month-first"];
/** How much nearer the dates must come out for the order that is unusual in the text's country to win. */
const UNUSUAL_ORDER_COST = 2;

const looksAmerican = ({ prices, times }: Page) =>
  prices.some(({ money }) => money.currency === "USD") ||
  times.some((time) => /m\.?$/i.test(textOf(time.line, time)));

/** How the document writes 03/04. */
export function orderOf(page: Page, anchor: IsoDate): { order: Order; isGuess: boolean } {
  const open = page.dates.filter((token) => token.order === "either");
  const nearest = (token: DateToken, order: Order) => candidatesOf(token, order, anchor)[0] ?? anchor;
  const plain = new Set(
    page.dates.filter((token) => !token.order).map((token) => nearest(token, "day-first")),
  ).add(anchor);
  // A bare 12/25 may be no date at all, so it says nothing of dates that have a year.
  const telling = open.some(({ year }) => year) ? page.dates.filter(({ year }) => year) : page.dates;
  const proofs: ((order: Order) => boolean)[] = [
    (order) => telling.some((token) => token.order === order),
    (order) => open.every((token) => fitsWeekday(token, nearest(token, order))),
    (order) => open.some((token) => plain.has(nearest(token, order))),
    (order) => page.languages.some((language) => language.dateOrder === order),
  ];
  for (const proof of proofs) {
    const [order, other] = ORDERS.filter(proof);
    if (order && !other) return { order, isGuess: false };
  }
  const usual = looksAmerican(page) ? "month-first" : "day-first";
  const furthest = (order: Order) =>
    open.reduce((days, token) => Math.max(days, remoteness(nearest(token, order), anchor)), 0);
  return {
    order: cheapest(ORDERS, (order) => furthest(order) * (order === usual ? 1 : UNUSUAL_ORDER_COST)) ?? usual,
    isGuess: true,
  };
}
