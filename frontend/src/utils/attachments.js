const IMAGE_PATH = /\.(jpe?g|png|webp|gif|heic|avif)$/i;

/**
 * Returns `{ url, isImage }` for `attachmentUrl`, or null when it is not an absolute URL with one
 * of `allowedProtocols`. `url` is normalised, so the address that opens is the one checked.
 */
export function parseAttachment(attachmentUrl, allowedProtocols) {
  try {
    const { href, pathname, protocol } = new URL(attachmentUrl);
    if (!allowedProtocols.includes(protocol)) return null;
    return { url: href, isImage: IMAGE_PATH.test(pathname) };
  } catch {
    return null;
  }
}
