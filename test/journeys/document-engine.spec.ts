import { pathToFileURL } from "node:url";
import { build } from "esbuild";
import { remoteEngine } from "../../engine/remote/remote-engine";
import { overTextBridge } from "../../phone/adapters/engine-bridge";
import { buildPhoneEngine } from "../../scripts/build-engine";
import { documentEngineContract } from "../contracts/document-engine";
import { test } from "./harness";

/** Lets this process call the browser's adapter, which lives in a page. */
const RELAY = `
  import { answerWith } from "./engine/remote/answer";
  import { frameReader, toFrames } from "./engine/remote/frames";
  import { browserEngine } from "./web/adapters/engine";
  const answer = answerWith(browserEngine());
  const tell = (news) => [...toFrames(news)].forEach((frame) => ReactNativeWebView.postMessage(frame));
  window.receiveFrame = frameReader((request) => answer(request).then(tell));
  tell({ type: "ready" });`;

/** Chromium's page stands where the phone's WebView would. */
async function checkContract(page, load) {
  const engine = remoteEngine(
    overTextBridge(({ onFrame, onGone }) => {
      page
        .exposeFunction("postFrame", onFrame)
        .then(() =>
          page.addInitScript("window.ReactNativeWebView = { postMessage: (frame) => postFrame(frame) }"),
        )
        .then(load)
        .catch(onGone);
      return { run: (script) => page.evaluate(script).catch(onGone), close() {} };
    }),
  );
  for (const [promise, check] of Object.entries(documentEngineContract))
    await test.step(promise, () => check(engine));
}

test("the browser's engine honours the contract under the server's security policy", async ({ page }) => {
  const { outputFiles } = await build({
    stdin: { contents: RELAY, resolveDir: "." },
    bundle: true,
    write: false,
  });
  await checkContract(page, () => page.goto("/healthz").then(() => page.evaluate(outputFiles[0].text)));
});

test("the phone's engine honours the contract from a file, with no network", async ({
  page,
  context,
}, testInfo) => {
  const file = testInfo.outputPath("engine.html");
  await buildPhoneEngine(file);
  await context.setOffline(true);
  await checkContract(page, () => page.goto(pathToFileURL(file).href));
});
