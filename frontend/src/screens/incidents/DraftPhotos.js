import { isolateLeftToRight, MAX_INCIDENT_PHOTO_COUNT } from '@dwira/domain';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PhotoViewer } from '../../components/PhotoViewer';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { SplitRow } from '../../components/ui/SplitRow';
import { Touchable } from '../../components/ui/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useStyles, useTheme } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile, PhotoTileRow } from './PhotoTile';

/** The photo field of the form. */
export function DraftPhotos({ draft, isDisabled }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { getPhotoUri } = useServices().photos;
  const photos = useStore(draft.store, (state) => state.photos);
  const isAdding = useStore(draft.statusStore, (status) => status.isAddingPhotos);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [viewerIndex, setViewerIndex] = useState(null);
  const sources = useMemo(
    () => photos.map((photo) => ({ uri: getPhotoUri(photo.id) })),
    [photos, getPhotoUri],
  );

  useEffect(() => {
    draft.restorePhotos();
  }, [draft]);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function renderPhoto(photo, index) {
    const number = index + 1;
    return (
      <View key={photo.id}>
        <PhotoTile
          label={t('incidents.photos.view', { number })}
          source={sources[index]}
          onPress={() => setViewerIndex(index)}
        />
        <Touchable
          aria-label={t('incidents.photos.remove', { number })}
          isDisabled={isDisabled}
          onPress={() => draft.removePhoto(photo.id)}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={15} color="onNavy" />
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <SplitRow>
        <AppText variant="secondaryStrong" color="secondary">
          {t('incidents.form.photos')}
        </AppText>
        <AppText variant="secondary" color="muted">
          {isolateLeftToRight(`${photos.length} / ${MAX_INCIDENT_PHOTO_COUNT}`)}
        </AppText>
      </SplitRow>
      <PhotoTileRow>
        {photos.map(renderPhoto)}
        <PhotoTile
          label={t('incidents.photos.add')}
          aria-busy={isAdding}
          isDisabled={isDisabled || isAdding || photos.length >= MAX_INCIDENT_PHOTO_COUNT}
          onPress={openSheet}
          style={styles.addTile}
        >
          {isAdding ? (
            <ActivityIndicator color={colors.heading} />
          ) : (
            <Icon name="camera-outline" size={22} />
          )}
          <AppText variant="secondary" color="heading">
            {t('incidents.photos.addShort')}
          </AppText>
        </PhotoTile>
      </PhotoTileRow>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onSelect={draft.pickPhotos}
        onClose={() => setIsSheetVisible(false)}
      />
      <PhotoViewer
        sources={sources}
        initialIndex={viewerIndex ?? 0}
        isVisible={viewerIndex !== null}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { gap: space.xs + space.xxs },
    addTile: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.goldIcon,
      backgroundColor: colors.card,
    },
    removeButton: {
      position: 'absolute',
      top: -space.sm,
      end: -space.sm,
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    removeIcon: {
      padding: space.xxs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.onNavy,
      backgroundColor: colors.navy,
    },
  });
