import { readFileSync } from "node:fs";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { assetPaths } from "../../engine/assets";

prepareZXingModule({ overrides: { wasmBinary: readFileSync(assetPaths().get("zxing/zxing_reader.wasm")) } });

/** The bytes of each code that a scanner would read off the page as it is now. */
export async function scanScreen(page) {
  const found = await readBarcodes(new Uint8Array(await page.screenshot()), { tryInvert: false });
  return found.map(({ bytes }) => bytes);
}
