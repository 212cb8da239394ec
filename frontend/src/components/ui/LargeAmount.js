import { StyleSheet, Text } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { AppText } from './AppText';

/** The main amount of a screen. It wraps before the currency and is never truncated. */
export function LargeAmount({ amountCents, isOnNavy, isCentered, isVoid }) {
  const { formatAmount, currencyLabel } = useFormats();
  const amount = formatAmount(amountCents);

  return (
    <AppText
      variant="amount"
      color={isOnNavy ? 'onNavy' : 'heading'}
      isCentered={isCentered}
      maxFontSizeMultiplier={1.4}
    >
      {isVoid ? <Text style={styles.voidAmount}>{amount}</Text> : amount}{' '}
      <AppText variant="section" color={isOnNavy ? 'onNavyMuted' : 'secondary'}>
        {currencyLabel}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  voidAmount: { textDecorationLine: 'line-through' },
});
