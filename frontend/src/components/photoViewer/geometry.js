// The gesture callbacks run these worklets on the UI thread.

/** A swipe is judged by where it would be this long after its release. */
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns the size of `imageSize` when it is scaled to fit in `viewport`. */
export function fitSize(imageSize, viewport) {
  const scale = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height);
  return { width: imageSize.width * scale, height: imageSize.height * scale };
}

/**
 * Returns `zoom` (`{ scale, x, y }`) at `scale`, with the image point under `focalPoint`
 * unmoved. Coordinates are relative to the centre of the viewport.
 */
export function zoomAtPoint(zoom, scale, focalPoint) {
  'worklet';
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x + (zoom.x - focalPoint.x) * ratio,
    y: focalPoint.y + (zoom.y - focalPoint.y) * ratio,
  };
}

/** Limits the offset of `zoom` so that no edge of the image moves into the viewport. */
export function clampZoomOffset(zoom, fittedSize, viewport) {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: Math.min(maxX, Math.max(-maxX, zoom.x)),
    y: Math.min(maxY, Math.max(-maxY, zoom.y)),
  };
}

/**
 * Returns the page index after a swipe that started on `index`. `pageOffset` is the x offset of
 * the next page: the page width, negated in a right-to-left layout.
 */
export function getIndexAfterSwipe({ translationX, velocityX }, { index, pageCount, pageOffset }) {
  'worklet';
  const projectedPages = -(translationX + velocityX * SWIPE_PROJECTION_SECONDS) / pageOffset;
  const step = Math.abs(projectedPages) > 1 / 3 ? Math.sign(projectedPages) : 0;
  return Math.min(pageCount - 1, Math.max(0, index + step));
}
