import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useFormats } from '../../hooks/useFormats';
import { getBalancePosition } from '../../utils/balancePosition';

/** The opening or closing balance of a year. */
export function BalanceRow({ title, subtitle, balanceCents, testID }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const position = getBalancePosition(balanceCents);

  return (
    <ListRow
      accessible
      testID={testID}
      leading={<IconTile icon="flag-outline" tone="gold" />}
      title={title}
      subtitle={subtitle}
      amount={formatMoney(Math.abs(balanceCents))}
      trailing={
        <AppText variant="captionStrong" tone={position === 'owed' ? 'warning' : 'success'}>
          {t(`statement.positions.${position}`)}
        </AppText>
      }
    />
  );
}
