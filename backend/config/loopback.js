const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** True when `url` names this machine, the only host that may be reached without TLS. */
export function isLoopbackUrl(url) {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}
