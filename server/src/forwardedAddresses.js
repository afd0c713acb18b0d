import { isIP } from "node:net";

/** Converts "203.0.113.1:443" to "203.0.113.1", and "[2001:db8::1]:443" to "2001:db8::1". */
const removePort = (address) =>
  isIP(address) ? address : address.replace(/:\d+$/, "").replace(/^\[(.*)\]$/, "$1");

/**
 * An onRequest hook. Some proxies append the source port to each X-Forwarded-For entry, which would
 * give every connection its own request.ip and keep an inner proxy from matching TRUST_PROXY.
 */
export const removeForwardedPorts = async ({ raw: { headers } }) => {
  if (!headers["x-forwarded-for"]) return;
  headers["x-forwarded-for"] = headers["x-forwarded-for"]
    .split(",")
    .map((entry) => removePort(entry.trim()))
    .join(", ");
};
