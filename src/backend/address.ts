import { Refusal } from "../domain/refusal";

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\//i;
const WEB_ADDRESS = /^https?:\/\/(\[[\da-f:.]+\]|[^\s/\\?#@:]+)(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** A server's address as people type it, made ready for a route to be appended. */
export function serverAddress(typed: string | undefined): string {
  const text = typed?.trim();
  if (!text) {
    throw new Refusal(
      "No server is set",
      "Exchange rates and AI import need one. Enter its address in Settings.",
    );
  }
  const address = HAS_SCHEME.test(text) ? text : `https://${text}`;
  if (!WEB_ADDRESS.test(address)) {
    throw new Refusal("The server's address is not valid", "It should look like https://trips.example.com.");
  }
  // Phone keyboards capitalize the first letter.
  return address.replace(/^https?/i, (scheme) => scheme.toLowerCase()).replace(/\/+$/, "");
}
