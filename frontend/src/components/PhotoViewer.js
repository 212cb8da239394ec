import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../context/ThemeProvider';
import { Pager } from './photoViewer/Pager';
import { ViewerControls } from './photoViewer/ViewerControls';
import { ZoomablePhoto } from './photoViewer/ZoomablePhoto';
import { Overlay } from './ui/Overlay';

/** Shows `sources` (expo-image sources) full screen. Each opening starts at `initialIndex`. */
export function PhotoViewer({ sources, initialIndex, isVisible, onClose }) {
  return (
    <Overlay isVisible={isVisible} onRequestClose={onClose}>
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ViewerContent sources={sources} initialIndex={initialIndex ?? 0} onClose={onClose} />
      </GestureHandlerRootView>
    </Overlay>
  );
}

function ViewerContent({ sources, initialIndex, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(nextIndex) {
    setIndex(nextIndex);
    setIsZoomed(false);
  }

  return (
    <View style={{ flex: 1, backgroundColor: colors.viewerBackground }}>
      <Pager index={index} pageWidth={width} isSwipeEnabled={!isZoomed} onIndexChange={showPhoto}>
        {sources.map((source, photoIndex) => (
          <ZoomablePhoto
            key={photoIndex}
            source={source}
            label={t('expenses.photoViewer.photo', {
              number: photoIndex + 1,
              total: sources.length,
            })}
            viewport={{ width, height }}
            isZoomed={isZoomed && photoIndex === index}
            onZoomChange={setIsZoomed}
          />
        ))}
      </Pager>
      <ViewerControls
        index={index}
        photoCount={sources.length}
        onIndexChange={showPhoto}
        onClose={onClose}
      />
    </View>
  );
}
