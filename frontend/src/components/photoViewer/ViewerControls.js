import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { LiveText } from '../ui/LiveText';
import { IconButton } from '../ui/IconButton';

/** The close button and, with several photos, the counter between two arrows. */
export function ViewerControls({ index, photoCount, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onNavy"
        iconSize={24}
        onPress={onClose}
        style={[styles.control, styles.closeButton, { top: insets.top + space.md }]}
      />
      {photoCount > 1 && (
        <View style={[styles.control, styles.counter, { bottom: insets.bottom + space.xl }]}>
          <IconButton
            icon="chevron-back"
            label={t('expenses.photoViewer.previous')}
            color="onNavy"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <LiveText variant="bodyStrong" color="onNavy">
            {t('expenses.photoViewer.counter', { number: index + 1, total: photoCount })}
          </LiveText>
          <IconButton
            icon="chevron-forward"
            label={t('expenses.photoViewer.next')}
            color="onNavy"
            isDisabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // The opaque background keeps a control legible over a white photo.
    control: {
      position: 'absolute',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.navyBorder,
      backgroundColor: colors.navy,
    },
    closeButton: { end: space.lg },
    counter: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  });
