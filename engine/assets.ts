import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { lazy } from "../src/domain/lazy";

const PDF_ASSETS = { cmaps: /\.bcmap$/, standard_fonts: /\.(pfb|ttf)$/, wasm: /^(jbig2|openjpeg)\.wasm$/ };

/** The path of every file that the engine may load, by the name that it asks for. */
export const assetPaths = lazy(() => {
  const locate = createRequire(__filename).resolve;
  const pdfjs = dirname(locate("pdfjs-dist/package.json"));
  const pdfAssets = Object.entries(PDF_ASSETS).flatMap(([folder, wanted]) =>
    readdirSync(join(pdfjs, folder))
      .filter((file) => wanted.test(file))
      .map((file) => [`${folder}/${file}`, join(pdfjs, folder, file)] as const),
  );
  return new Map<string, string>([
    ["zxing/zxing_reader.wasm", locate("zxing-wasm/reader/zxing_reader.wasm")],
    ...pdfAssets,
  ]);
});
