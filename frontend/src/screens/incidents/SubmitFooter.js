import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useStyles } from '../../context/ThemeProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radius, space } from '../../theme/tokens';
import { OfflineNotice, PhotoProblemNotice, SubmitErrorNotice } from './FormNotices';

/** Large text scrolls within this part of the window, so the fields stay reachable. */
const MAX_NOTICE_HEIGHT_RATIO = 0.3;

/** The submit button, under the problems that must be visible at any scroll position. */
export function SubmitFooter({ draft, submitError, hasFieldError, onSubmit }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const windowHeight = useWindowDimensions().height;
  const photos = useStore(draft.store, (state) => state.photos);
  const { hasSaveFailed, isAddingPhotos, photoProblem, progress } = useStore(draft.statusStore);

  function renderProblem() {
    if (photoProblem) return <PhotoProblemNotice key="photo" problem={photoProblem} />;
    if (hasFieldError)
      return <Notice key="fields" tone="danger" message={t('incidents.form.checkFields')} />;
    return (
      isOnline &&
      submitError && <SubmitErrorNotice key="submit" error={submitError} photos={photos} />
    );
  }

  function getButtonLabel() {
    if (!progress) return t('incidents.form.submit');
    const { uploadedCount, photoCount } = progress;
    if (uploadedCount === photoCount) return t('incidents.form.sending');
    return t('incidents.form.uploading', { number: uploadedCount + 1, total: photoCount });
  }

  // Above the keyboard there is room only for the failure that the typing itself causes.
  const notices = [
    hasSaveFailed && <Notice key="save" tone="danger" message={t('incidents.form.saveFailed')} />,
    !isKeyboardVisible && !progress && renderProblem(),
    !isKeyboardVisible && !isOnline && (
      <OfflineNotice key="offline" isDraftSaved={!hasSaveFailed} />
    ),
  ].filter(Boolean);

  return (
    <>
      {notices.length > 0 && (
        <ScrollView
          style={{ maxHeight: windowHeight * MAX_NOTICE_HEIGHT_RATIO }}
          contentContainerStyle={{ gap: space.sm }}
        >
          {notices}
        </ScrollView>
      )}
      {progress && <UploadProgress {...progress} />}
      <Button
        label={getButtonLabel()}
        icon="send-outline"
        isBusy={progress !== null}
        isDisabled={!isOnline || isAddingPhotos}
        onPress={onSubmit}
      />
    </>
  );
}

function UploadProgress({ uploadedCount, photoCount }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (photoCount === 0) return null;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('incidents.form.sending')}
      aria-valuemin={0}
      aria-valuemax={photoCount}
      aria-valuenow={uploadedCount}
      style={styles.track}
    >
      {Array.from({ length: photoCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < uploadedCount && styles.uploaded]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { flexDirection: 'row', gap: space.xs },
    segment: {
      flex: 1,
      height: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    uploaded: { backgroundColor: colors.gold },
  });
