import { isolateLeftToRight } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useStyles } from '../../context/ThemeProvider';
import { space } from '../../theme/tokens';

export function InvitationCard({ invitation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card variant="summary">
      <View style={styles.header}>
        <BrandMark size={48} />
        <View style={styles.names}>
          <AppText variant="title" color="onNavy">
            {invitation.buildingName}
          </AppText>
          <AppText color="onNavyMuted">{invitation.unitLabel}</AppText>
        </View>
      </View>
      <View accessible style={styles.email}>
        <AppText variant="secondary" color="onNavyMuted">
          {t('account.invitation.emailLabel')}
        </AppText>
        <AppText variant="bodyStrong" color="onNavy">
          {isolateLeftToRight(invitation.email)}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
    names: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
    email: {
      gap: space.xxs,
      marginTop: space.lg,
      paddingTop: space.lg,
      borderTopWidth: 1,
      borderColor: colors.navyDivider,
    },
  });
