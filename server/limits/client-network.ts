import { isIP, isIPv4 } from "node:net";
import ipaddr from "ipaddr.js";

/** One household is often given a whole /56, and may use any address in it. */
const IPV6_PREFIX_BITS = 56;

// Some proxies write `203.0.113.7:51234` or `[2001:db8::1]:51234`.
const withoutPort = (entry: string) => entry.trim().replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, "$1$2");

/**
 * Whom a request counts against. Each proxy appends its peer to X-Forwarded-For, so only the entries at the
 * end, one for each proxy of ours, cannot have been written by the client.
 */
export function clientNetwork(
  peer: string,
  forwardedFor: string | undefined,
  trustedProxies: number,
): string {
  const forwarded = trustedProxies > 0 ? withoutPort(forwardedFor?.split(",").at(-trustedProxies) ?? "") : "";
  const client = [forwarded, peer].find((candidate) => isIP(candidate));
  if (!client) return "unknown";
  if (isIPv4(client)) return client;
  const address = ipaddr.process(client.replace(/%.*/, ""));
  return address.kind() === "ipv4"
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_BITS}`).toString();
}
