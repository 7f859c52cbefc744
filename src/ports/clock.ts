import type { Instant } from "../domain/time/dates";

export interface Clock {
  now(): Instant;
}
