const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** True when `url` names a loopback host, the only kind that may be reached without TLS. */
export function isLoopbackUrl(url) {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}
