import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 110;
const MIN_WINDOW_WIDTH_FOR_ICON_AND_AMOUNT = 350;

/**
 * A row of a RowGroup or GroupedList. `amount` and `trailing` stack at the end, and move under
 * the title when the text is too large for one line. `isVoid` strikes the amount through.
 * In a narrow window a row with an amount omits `leading`, unless `isLeadingRequired`.
 */
export function ListRow({
  leading,
  isLeadingRequired,
  title,
  titleVariant = 'bodyStrong',
  tone,
  subtitle,
  amount,
  isVoid,
  trailing,
  hasChevron,
  ...touchProps
}) {
  const Container = touchProps.onPress ? Touchable : View;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = Boolean(amount) && width / fontScale < MIN_WINDOW_WIDTH_FOR_ICON_AND_AMOUNT;

  return (
    <Container style={styles.row} {...touchProps}>
      {(isLeadingRequired || !isNarrow) && leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant={titleVariant} color="heading" tone={tone}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(amount || trailing) && (
          <View style={styles.end}>
            {Boolean(amount) && (
              <AppText
                variant="bodyStrong"
                color={isVoid ? 'muted' : 'heading'}
                style={isVoid && styles.voidAmount}
              >
                {amount}
              </AppText>
            )}
            {trailing}
          </View>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%', alignItems: 'flex-end', gap: space.xs },
  voidAmount: { textDecorationLine: 'line-through' },
});
