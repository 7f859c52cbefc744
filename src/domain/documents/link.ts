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

function tidy(typed: string): string {
  const text = typed.trim();
  // Android opens a scheme only in lower case, and keyboards capitalise the first letter.
  return WITHOUT_SCHEME.test(text)
    ? `https://${text}`
    : text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function linkProblem(typed: string): string | undefined {
  const url = tidy(typed);
  if (url.length > MAX_URL_LENGTH) return `A link can have at most ${MAX_URL_LENGTH} characters`;
  return hostOf(url)
    ? undefined
    : "A link needs an http or https address, such as https://example.com/ticket";
}

/** The http or https address that was typed or pasted. Throws a Refusal for anything else. */
export function parseLink(typed: string): string {
  const problem = linkProblem(typed);
  if (problem) throw new Refusal(problem);
  return tidy(typed);
}
