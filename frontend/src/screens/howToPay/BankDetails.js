import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CopyableRow } from '../../components/CopyableRow';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { space } from '../../theme/tokens';
import { formatAccountNumber, normalizeBankCode } from '../../utils/bankTransfer';

/** A word joiner (U+2060) after each separator keeps a line from ending inside a period. */
function preventDateBreaks(reference) {
  return reference.replace(/[-/]/g, '$&\u2060');
}

export function BankDetails({ title, bankAccount, reference }) {
  const { t } = useTranslation();
  const { beneficiaryName, bankName, ribNumber, swiftCode } = bankAccount;

  return (
    <View>
      <SectionTitle title={title} />
      <RowGroup>
        {beneficiaryName && (
          <CopyableRow label={t('howToPay.beneficiary')} value={beneficiaryName} />
        )}
        {bankName && <CopyableRow label={t('howToPay.bank')} value={bankName} />}
        <CopyableRow
          label={t('howToPay.rib')}
          value={formatAccountNumber(ribNumber)}
          clipboardText={normalizeBankCode(ribNumber)}
          isLeftToRight
        />
        {swiftCode && (
          <CopyableRow
            label={t('howToPay.swift')}
            value={normalizeBankCode(swiftCode)}
            isLeftToRight
          />
        )}
        <CopyableRow
          label={t('howToPay.reference')}
          value={preventDateBreaks(reference)}
          clipboardText={reference}
          isLeftToRight
        />
      </RowGroup>
      <AppText variant="secondary" color="muted" style={styles.hint}>
        {t('howToPay.referenceHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: space.md, paddingHorizontal: space.xxs },
});
