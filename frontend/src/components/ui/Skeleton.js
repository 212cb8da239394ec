import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { RowGroup } from './RowGroup';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** The loading state: one block per entry of `blockHeights`, then a card of `rowCount` rows. */
export function Skeleton({ blockHeights = [], rowCount = 5, isInline }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, !isInline && styles.page, !isMotionReduced && PULSE_ANIMATION]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.block, styles.tile]} />
              <View style={styles.lines}>
                <View style={[styles.block, styles.titleLine]} />
                <View style={[styles.block, styles.subtitleLine]} />
              </View>
              <View style={[styles.block, styles.amountLine]} />
            </View>
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { gap: space.md },
    page: { flex: 1, padding: space.lg, overflow: 'hidden' },
    block: { borderRadius: radius.card, backgroundColor: colors.skeleton },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    tile: { width: size.iconTile, height: size.iconTile },
    lines: { flex: 1, gap: space.sm },
    titleLine: { width: '70%', height: 12 },
    subtitleLine: { width: '45%', height: 10 },
    amountLine: { width: 72, height: 12 },
  });
