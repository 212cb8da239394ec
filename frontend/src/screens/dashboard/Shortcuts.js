import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { space } from '../../theme/tokens';

const SHORTCUTS = [
  { routeName: 'Payments', icon: 'time-outline', labelKey: 'dashboard.shortcuts.history' },
  { routeName: 'Expenses', icon: 'pie-chart-outline', labelKey: 'dashboard.shortcuts.expenses' },
  { routeName: 'NewIncident', icon: 'construct-outline', labelKey: 'dashboard.shortcuts.report' },
];

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Touchable
          key={routeName}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <Card style={styles.card}>
            <Icon name={icon} size={22} color="goldIcon" />
            <AppText variant="secondaryStrong" color="heading" isCentered>
              {t(labelKey)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: { flexGrow: 1, minWidth: '31%' },
  card: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
