import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

/** The heading above a card. `children` go at the end of the line. */
export function SectionTitle({ title, isSubtle, children }) {
  return (
    <SplitRow style={[styles.row, isSubtle && styles.subtleRow]}>
      <AppText
        role="heading"
        variant={isSubtle ? 'secondaryStrong' : 'section'}
        color={isSubtle ? 'secondary' : 'heading'}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, paddingHorizontal: space.xxs },
  subtleRow: { minHeight: space.xxxl },
  title: { flexShrink: 1 },
});
