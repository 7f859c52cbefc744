import { backupOf, belongings, edited, importInto, wellUsedApp } from "../support/backups";
import { testApp } from "../support/test-app";
import { expect, test } from "./runner";

test("restores a backup that another tool has compressed", async () => {
  const [app, other] = [await wellUsedApp(), await testApp()];
  await importInto(
    other,
    edited(await backupOf(app), () => {}),
  );
  expect(belongings(other)).toEqual(belongings(app));
});
