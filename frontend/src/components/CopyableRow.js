import { isolateLeftToRight } from '@dwira/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { CopyButton } from './CopyButton';
import { AppText } from './ui/AppText';

/** A row of a RowGroup: `value` under its `label`, and a button that copies `clipboardText`. */
export function CopyableRow({ label, value, clipboardText = value, isLeftToRight, warning }) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{isLeftToRight ? isolateLeftToRight(value) : value}</AppText>
        {Boolean(warning) && (
          <AppText variant="secondary" tone="warning">
            {warning}
          </AppText>
        )}
      </View>
      <CopyButton label={label} text={clipboardText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  text: { flex: 1, gap: space.xxs },
});
