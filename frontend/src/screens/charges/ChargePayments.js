import { sumBy } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaymentRow } from '../../components/PaymentRow';
import { QuerySection } from '../../components/QuerySection';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useAllocations } from '../../hooks/useLedger';

/** The `payments` that are linked to `charge`, each with the amount allocated to it. */
export function ChargePayments({ charge, payments }) {
  const { t } = useTranslation();
  const allocationsQuery = useAllocations('chargeId', charge.id);

  function renderPayments(allocations) {
    const rows = payments.flatMap((payment) => {
      const matches = allocations.filter(({ paymentId }) => paymentId === payment.id);
      if (matches.length === 0) return [];
      const amountCents = sumBy(matches, (allocation) => allocation.amountCents);
      return (
        <PaymentRow
          key={payment.id}
          payment={payment}
          amountCents={amountCents}
          dateStyle="medium"
        />
      );
    });
    if (rows.length > 0) return <RowGroup>{rows}</RowGroup>;
    return (
      <Card>
        <AppText color="secondary">{t('charges.noLinkedPayments')}</AppText>
      </Card>
    );
  }

  return (
    <View>
      <SectionTitle title={t('charges.linkedPayments')} />
      <QuerySection query={allocationsQuery}>{renderPayments}</QuerySection>
    </View>
  );
}
