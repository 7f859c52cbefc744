import { Refusal } from "../../src/domain/refusal";
import { routes } from "../../src/domain/routes";
import { launchApp, press, see, type } from "./support/launch-app";

it("keeps a server's address only once the server has answered", async () => {
  const connect = (url) => ({
    extractorStatus: async () =>
      url === "trips.example.com" ? "ready" : Promise.reject(new Refusal("No answer")),
  });
  const app = await launchApp({ path: routes.settings, backend: { canChooseServer: true, connect } });
  async function enter(address) {
    await press(/^Server/);
    await type("Address", address);
    await press("Save");
  }

  await enter("typo.example.com");
  await see("No answer");
  await press("OK");
  await see("Not set");

  await enter("trips.example.com");
  await see("trips.example.com");
  expect((await app.stored()).settings.backendUrl).toBe("trips.example.com");
});

it("says why a release build takes no http:// address", async () => {
  const app = await launchApp({ path: routes.settings, backend: { canChooseServer: true } });
  await press(/^Server/);
  await type("Address", "Http://trips.example.com:8787");
  const release = jest.replaceProperty(globalThis, "__DEV__", false);
  await press("Save").finally(release.restore);
  await see(/Use an https/);
  expect((await app.stored()).settings.backendUrl).toBeUndefined();
});
