import { Refusal } from "../refusal";

export interface NewLink {
  url: string;
  name?: string;
}

const MAX_URL_LENGTH = 8192;
const WEB_ADDRESS = /^https?:\/\/(?:[^\s/?#\\]*@)?([^\s/?#\\@:][^\s/?#\\@]*)(?:[/?#]\S*)?$/i;
const WITHOUT_SCHEME = /^[\w-]+(\.[\w-]+)*\.[a-z]{2,}([/?#]|$)/i;

export const hostOf = (url: string): string | undefined =>
  WEB_ADDRESS.exec(url)?.[1]
    ?.toLowerCase()
    .replace(/^www\./, "");

/** The http or https address that was typed or pasted. Throws a Refusal for anything else. */
export function parseLink(typed: string): string {
  const text = typed.trim();
  const url = WITHOUT_SCHEME.test(text) ? `https://${text}` : text;
  if (url.length > MAX_URL_LENGTH) throw new Refusal(`A link can have at most ${MAX_URL_LENGTH} characters`);
  if (!hostOf(url))
    throw new Refusal("A link needs an http or https address, such as https://example.com/ticket");
  // Android opens a scheme only in lower case, and keyboards capitalise the first letter.
  return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
