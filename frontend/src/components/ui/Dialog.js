import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

/** The view of useDialog. */
export function Dialog({
  isVisible,
  icon = 'help-circle-outline',
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
  onClosed,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Overlay isVisible={isVisible} onRequestClose={() => onAnswer(false)} onClosed={onClosed}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.scrollContent}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="alertdialog" testID="dialog" style={styles.dialog}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'gold'} isLarge />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color="secondary" isCentered>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.xxl,
      paddingVertical: space.xxxl * 2,
    },
    dialog: {
      width: '100%',
      maxWidth: 380,
      alignItems: 'center',
      gap: space.md,
      padding: space.xxl,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    buttons: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
  });
