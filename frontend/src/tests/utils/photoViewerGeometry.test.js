import {
  clampZoomOffset,
  fitSize,
  getIndexAfterSwipe,
  zoomAtPoint,
} from '../../components/photoViewer/geometry';

const VIEWPORT = { width: 400, height: 800 };

test('a landscape image fits the width of the viewport', () => {
  expect(fitSize({ width: 1600, height: 1200 }, VIEWPORT)).toEqual({ width: 400, height: 300 });
});

test('zooming keeps the image point under the focal point', () => {
  const zoom = zoomAtPoint({ scale: 1, x: 0, y: 0 }, 3, { x: 100, y: -50 });

  expect(zoom).toEqual({ scale: 3, x: -200, y: 100 });
});

test('a zoomed image pans to its edge, and not along an axis that fits', () => {
  const zoom = clampZoomOffset({ scale: 2, x: 900, y: 900 }, { width: 400, height: 300 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  ['a long drag advances', 1, { translationX: -200, velocityX: 0 }, 2],
  ['a short drag stays', 1, { translationX: -40, velocityX: 0 }, 1],
  ['a flick moves one page', 0, { translationX: -40, velocityX: -9000 }, 1],
  ['a drag past the first page stays', 0, { translationX: 300, velocityX: 0 }, 0],
  ['a drag past the last page stays', 2, { translationX: -300, velocityX: 0 }, 2],
])('%s', (name, index, swipe, expectedIndex) => {
  expect(getIndexAfterSwipe(swipe, { index, pageCount: 3, pageOffset: 400 })).toBe(expectedIndex);
});
