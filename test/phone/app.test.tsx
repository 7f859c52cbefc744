import { launchApp, see } from "./support/launch-app";

it("says so when a link leads nowhere", async () => {
  await launchApp({ path: "/nowhere" });
  await see("Not found");
});
