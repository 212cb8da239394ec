import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** The content of an empty, failed or not-found state. */
export function StateMessage({ icon, tone = 'gold', title, hint, actionLabel, onAction, isBusy }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="section" isCentered style={styles.title}>
        {title}
      </AppText>
      {Boolean(hint) && (
        <AppText color="secondary" isCentered style={styles.hint}>
          {hint}
        </AppText>
      )}
      {onAction && (
        <Button label={actionLabel} isBusy={isBusy} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  title: { marginTop: space.md },
  hint: { maxWidth: 320 },
  action: { minWidth: 160, marginTop: space.lg, paddingHorizontal: space.xl },
});
