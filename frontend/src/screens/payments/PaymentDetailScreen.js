import { getBusinessDate, isolateLeftToRight, isPaymentReversed } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { AskManagerButton } from '../../components/AskManagerButton';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { SharePdfButton } from '../../components/SharePdfButton';
import { StackScreen } from '../../components/StackScreen';
import { DetailRow } from '../../components/ui/DetailRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../context/LocaleProvider';
import { useServices } from '../../context/ServicesContext';
import { useFormats } from '../../hooks/useFormats';
import { usePayment } from '../../hooks/useLedger';
import { PaymentAllocations } from './PaymentAllocations';
import { PaymentSummaryCard } from './PaymentSummaryCard';

export function PaymentDetailScreen({ route }) {
  const { t } = useTranslation();
  const paymentQuery = usePayment(route.params.paymentId);
  const receiptNumber = paymentQuery.data?.payment.receiptNumber;

  return (
    <StackScreen
      title={t('payments.detailTitle')}
      subtitle={
        receiptNumber && t('payments.receiptNamed', { number: isolateLeftToRight(receiptNumber) })
      }
    >
      <QueryContent query={paymentQuery} skeleton={{ blockHeights: [176, 150], rowCount: 2 }}>
        {({ payment, ledger }) => <PaymentDetail payment={payment} ledger={ledger} />}
      </QueryContent>
    </StackScreen>
  );
}

function PaymentDetail({ payment, ledger }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { method, reference, receiptNumber, payerName, reversedAt } = payment;

  return (
    <ScrollContent footer={<PaymentActions payment={payment} />}>
      <PaymentSummaryCard payment={payment} />
      {isPaymentReversed(payment) && (
        <Notice
          tone="warning"
          title={t('payments.reversedTitle', { date: formatDate(getBusinessDate(reversedAt)) })}
          message={t('payments.reversedHint')}
        />
      )}
      <RowGroup>
        <DetailRow label={t('payments.method')} value={t(`common.paymentMethods.${method}`)} />
        {Boolean(reference) && (
          <DetailRow label={t('payments.reference')} value={isolateLeftToRight(reference)} />
        )}
        {Boolean(receiptNumber) && (
          <DetailRow
            label={t('payments.receiptNumber')}
            value={isolateLeftToRight(receiptNumber)}
          />
        )}
        {Boolean(payerName) && <DetailRow label={t('payments.payer')} value={payerName} />}
      </RowGroup>
      <PaymentAllocations payment={payment} ledger={ledger} />
    </ScrollContent>
  );
}

function PaymentActions({ payment }) {
  const { t } = useTranslation();
  const services = useServices();
  const locale = useLocale();
  const { formatDate, formatMoney } = useFormats();
  const labelParts = [
    payment.receiptNumber,
    formatDate(payment.date),
    formatMoney(payment.amountCents),
  ];

  return (
    <>
      {!isPaymentReversed(payment) && (
        <SharePdfButton
          key={payment.id}
          label={t('payments.downloadReceipt')}
          dialogTitle={t('payments.receiptNamed', { number: payment.receiptNumber })}
          failureMessage={t('payments.receiptUnavailable')}
          fetchPdfDocument={() =>
            services.ledger.fetchReceiptPdf({ paymentId: payment.id, locale })
          }
        />
      )}
      <AskManagerButton itemType="payment" itemLabel={labelParts.filter(Boolean).join(', ')} />
    </>
  );
}
