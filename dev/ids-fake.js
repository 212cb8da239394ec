function createHexString(length) {
  return Array.from({ length }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

/** Returns a version 4 UUID. `crypto.randomUUID` is missing from a preview served over HTTP on a LAN. */
export function createUuid() {
  return [
    createHexString(8),
    createHexString(4),
    `4${createHexString(3)}`,
    `8${createHexString(3)}`,
    createHexString(12),
  ].join('-');
}

export function createIdsFake() {
  return { createUuid };
}
