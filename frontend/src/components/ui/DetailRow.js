import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

/** A label and its value, as a row of a RowGroup. */
export function DetailRow({ label, value, tone }) {
  return (
    <SplitRow accessible style={styles.row}>
      <AppText color="secondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" tone={tone} style={styles.text}>
        {value}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, paddingVertical: space.md },
  text: { flexShrink: 1 },
});
