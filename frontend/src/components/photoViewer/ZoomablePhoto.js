import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { fitSize } from './geometry';
import { useZoomGesture } from './useZoomGesture';

/** One page of the viewer, with its loading and failed states. */
export function ZoomablePhoto({ source, label, viewport, isZoomed, onZoomChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [imageSize, setImageSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = imageSize !== null;
  const { gesture, zoomStyle, toggleZoom } = useZoomGesture({
    fittedSize: fitSize(imageSize ?? viewport, viewport),
    viewport,
    isEnabled: isLoaded,
    isZoomed,
    onZoomChange,
  });

  if (hasFailed) return <PhotoFailure onRetry={() => setHasFailed(false)} />;

  const zoomLabel = t(isZoomed ? 'expenses.photoViewer.zoomOut' : 'expenses.photoViewer.zoomIn');
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={isLoaded ? [{ name: 'toggleZoom', label: zoomLabel }] : []}
          onAccessibilityAction={() => toggleZoom(viewport.width / 2, viewport.height / 2)}
          style={styles.fill}
        >
          <Animated.View style={[styles.fill, styles.noPointerEvents, zoomStyle]}>
            <Image
              testID="viewer-photo"
              source={source}
              contentFit="contain"
              onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
              onError={() => setHasFailed(true)}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {!isLoaded && (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          size="large"
          color={colors.onNavy}
          style={[StyleSheet.absoluteFill, styles.noPointerEvents]}
        />
      )}
    </>
  );
}

function PhotoFailure({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.failure}>
      <Icon
        name={isOnline ? 'image-outline' : 'cloud-offline-outline'}
        size={44}
        color="onNavyMuted"
      />
      <AppText role="alert" variant="section" color="onNavy" isCentered>
        {t(isOnline ? 'expenses.photoViewer.failed' : 'common.errors.offline')}
      </AppText>
      <Button
        variant="outlineOnNavy"
        label={t('common.retry')}
        onPress={onRetry}
        style={styles.retryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // expo-image decodes at the size of its view. Twice the viewport keeps a zoomed photo sharp and
  // bounds the memory of a very large one.
  photo: {
    position: 'absolute',
    top: '-50%',
    start: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  noPointerEvents: { pointerEvents: 'none' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  retryButton: { minWidth: 160 },
});
