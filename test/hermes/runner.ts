// The part of Vitest that the suite's tests use, with Vitest's own matchers.
import {
  ASYMMETRIC_MATCHERS_OBJECT,
  JestAsymmetricMatchers,
  JestChaiExpect,
  JestExtend,
} from "@vitest/expect";
import { fn, spyOn } from "@vitest/spy";
import * as chai from "chai";

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);

export const expect = Object.assign(chai.expect, globalThis[ASYMMETRIC_MATCHERS_OBJECT]);

async function waitFor(check, turnsLeft = 1000) {
  try {
    return await check();
  } catch (error) {
    if (turnsLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 0));
    return waitFor(check, turnsLeft - 1);
  }
}

export const vi = { fn, spyOn, waitFor };

const tests = [];

const withEach = (declare) =>
  Object.assign(declare, {
    each: (rows) => (name, body) => {
      for (const [index, row] of rows.entries()) {
        declare(`${name} (row ${index + 1})`, () => (rows.every(Array.isArray) ? body(...row) : body(row)));
      }
    },
  });

export const describe = withEach((_name, body) => body());
export const test = withEach((name, body) => tests.push({ name, body }));
export const it = test;

export async function runTests() {
  let failed = 0;
  for (const { name, body } of tests) {
    try {
      await body();
    } catch (error) {
      failed += 1;
      print(
        `FAILED ${name}\n${error?.stack ?? error}\nGot: ${JSON.stringify(error?.actual ?? error?.detail)}\n`,
      );
    }
  }
  const version = HermesInternal.getRuntimeProperties()["OSS Release Version"];
  print(`${tests.length - failed} passed, ${failed} failed on Hermes ${version}`);
}
