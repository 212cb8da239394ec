import { getMonthOfDate } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TextButton } from '../../components/ui/TextButton';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';

export function DashboardSectionTitle({ section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormats();
  const month = getMonthOfDate(useBusinessDate());

  if (section.key !== 'currentMonth') {
    return <SectionTitle title={t(`dashboard.sections.${section.key}`)} />;
  }
  return (
    <View>
      <SectionTitle title={formatMonth(month)}>
        <TextButton label={t('charges.title')} onPress={() => navigation.navigate('Charges')} />
      </SectionTitle>
      {section.items.length === 0 && (
        <Card style={styles.emptyCard}>
          <AppText color="secondary">{t('dashboard.noChargesThisMonth')}</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: { marginBottom: space.sm },
});
