import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoomOffset, zoomAtPoint } from './geometry';

const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/**
 * Returns the pinch, double-tap and pan `gesture` of an image of `fittedSize`, the `zoomStyle`
 * that it drives, and `toggleZoom(x, y)`. The zoom resets when `isZoomed` becomes false.
 */
export function useZoomGesture({ fittedSize, viewport, isEnabled, isZoomed, onZoomChange }) {
  const zoom = useSharedValue(INITIAL_ZOOM);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(INITIAL_ZOOM));
  }, [isZoomed, zoom]);

  const calculateZoom = (scale, x, y) => {
    'worklet';
    const focalPoint = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampZoomOffset(zoomAtPoint(zoom.get(), scale, focalPoint), fittedSize, viewport);
  };

  const toggleZoom = (x, y) => {
    'worklet';
    if (!isZoomed) zoom.set(withTiming(calculateZoom(DOUBLE_TAP_SCALE, x, y)));
    scheduleOnRN(onZoomChange, !isZoomed);
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(calculateZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoomOffset({ scale, x: x + changeX, y: y + changeY }, fittedSize, viewport));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => toggleZoom(x, y));

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  return { gesture, zoomStyle, toggleZoom };
}
