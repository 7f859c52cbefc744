import { toBase64 } from "@exodus/bytes/base64.js";
import { uniq } from "es-toolkit/array/uniq";
import { decodeText } from "../../domain/decode-text";
import { isObject, type JsonObject } from "../../domain/json";
import { Refusal } from "../../domain/refusal";
import type { Barcode } from "../../domain/tickets/barcode";
import type { WalletPass } from "../../domain/tickets/wallet-pass";
import { LIMITS, tooLarge } from "../limits";
import { parseLooseJson } from "../loose-json";
import { baseName, type OpenZip, openZip, type UnpackBudget } from "../unzip";
import { passBarcodes } from "./pass-barcodes";
import { passFace } from "./pass-face";
import { chooseLanguageFolder, parsePassStrings } from "./pass-strings";

export interface OpenedPass {
  pass: WalletPass;
  /** The one to show. */
  barcode?: Barcode;
  /** The same ticket in the issuer's other formats. */
  otherBarcodes: Barcode[];
  /** Its pass.json, for what a pass states without showing it. */
  json: JsonObject;
}

const PASS_FILE = "pass.json";
const IMAGES = ["logo", "strip", "thumbnail"] as const;
// 2x is sharp enough on any phone, at under half the bytes of 3x.
const SCALES = ["@2x", "@3x", ""];

const passFileIn = (zip: OpenZip) => zip.paths.find((path) => baseName(path) === PASS_FILE);

async function openPass(zip: OpenZip, locale: string): Promise<OpenedPass> {
  const passPath = passFileIn(zip);
  if (!passPath) throw new Refusal("This is not a Wallet pass", `It holds no ${PASS_FILE}.`);
  const unpackText = async (path: string) => {
    const bytes = await zip.unpack(path);
    if (bytes.length > LIMITS.markupBytes) throw tooLarge("The text of this pass", LIMITS.markupBytes);
    return decodeText(bytes);
  };
  const json = parseLooseJson(await unpackText(passPath));
  if (!isObject(json)) throw new Refusal("This pass is damaged", `Its ${PASS_FILE} cannot be read.`);

  // A pass that was zipped by hand lies in a folder.
  const root = passPath.slice(0, -PASS_FILE.length);
  const languages = zip.paths.flatMap((path) => /^[\w-]+\.lproj\//.exec(path.slice(root.length))?.[0] ?? []);
  const folders = [root + (chooseLanguageFolder(uniq(languages), locale) ?? ""), root];
  const locate = (names: string[]) =>
    folders.flatMap((folder) => names.map((name) => folder + name)).find((path) => zip.paths.includes(path));

  const images: WalletPass["images"] = {};
  for (const image of IMAGES) {
    const path = locate(SCALES.map((scale) => `${image}${scale}.png`));
    if (path) images[image] = toBase64(await zip.unpack(path));
  }
  const stringsPath = locate(["pass.strings"]);
  const strings = parsePassStrings(stringsPath ? await unpackText(stringsPath) : "");
  const [shown, ...others] = passBarcodes(json);
  const altText = shown?.altText && (strings.get(shown.altText) ?? shown.altText);
  return {
    pass: { ...passFace(json, strings), images, altText },
    barcode: shown?.barcode,
    otherBarcodes: others.map(({ barcode }) => barcode),
    json,
  };
}

/** Opens a .pkpass, or each pass of a .pkpasses, in the language nearest to `locale`. Rejects with a Refusal. */
export async function openWalletPasses(
  bytes: Uint8Array,
  locale = "en",
  budget: UnpackBudget = { spentBytes: 0 },
): Promise<OpenedPass[]> {
  const zip = await openZip(bytes, budget);
  const bundled = zip.paths.filter((path) => /\.pkpass$/i.test(path));
  if (passFileIn(zip) || bundled.length === 0) return [await openPass(zip, locale)];
  if (bundled.length > LIMITS.parts) throw new Refusal(`This file holds more than ${LIMITS.parts} passes`);
  const passes: OpenedPass[] = [];
  for (const path of bundled)
    passes.push(await openPass(await openZip(await zip.unpack(path), budget), locale));
  return passes;
}
