import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

/** A bottom sheet. `onClose` asks to close it; `onClosed` fires when it is gone. */
export function Sheet({ isVisible, title, onClose, onClosed, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} onRequestClose={onClose} onClosed={onClosed}>
      <View style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.closeArea, { minHeight: insets.top + size.touchTarget }]}
        />
        <Animated.View entering={FadeInDown.duration(200)} style={styles.sheet}>
          <View style={styles.handle} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {Boolean(title) && (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    closeArea: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: size.maxContentWidth,
      alignSelf: 'center',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    handle: {
      width: 38,
      height: 4,
      alignSelf: 'center',
      marginVertical: space.md,
      borderRadius: radius.pill,
      backgroundColor: colors.controlBorder,
    },
    content: { gap: space.md, paddingHorizontal: space.lg },
  });
