import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, space } from '../../theme/tokens';
import { buildIncidentTimeline, isIncidentClosed } from '../../utils/incidentTimeline';

const MARKER_SIZE = 24;

export function IncidentTimeline({ incident }) {
  const steps = buildIncidentTimeline(incident);

  return (
    <Card testID="incident-timeline">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

function TimelineStep({ step, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatShortDate } = useFormats();
  const { status, changedAt, isReopened, phase } = step;
  const isUpcoming = phase === 'upcoming';
  const statusLabel = t(`incidents.statuses.${status}`);
  const label = isReopened
    ? t('incidents.timeline.reopened', { status: statusLabel })
    : statusLabel;

  return (
    <View
      accessible
      aria-label={isUpcoming ? t('incidents.timeline.upcoming', { status: label }) : undefined}
      style={styles.step}
    >
      <View style={styles.track}>
        <StepMarker step={step} />
        {!isLast && <View style={[styles.line, phase === 'past' && styles.pastLine]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText
          variant={isUpcoming ? 'body' : 'bodyStrong'}
          color={isUpcoming ? 'muted' : 'heading'}
        >
          {label}
        </AppText>
        {changedAt && (
          <AppText variant="secondary" color="muted">
            {t('incidents.timeline.dateTime', {
              date: formatShortDate(changedAt),
              time: formatDate(changedAt, 'time'),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}

function StepMarker({ step }) {
  const styles = useStyles(createStyles);
  const isOutcome = step.phase === 'current' && isIncidentClosed(step);
  const hasIcon = isOutcome || step.phase === 'past';
  const icon = step.status === 'rejected' ? 'close' : 'checkmark';

  return (
    <View style={[styles.marker, styles[isOutcome ? step.status : step.phase]]}>
      {hasIcon && <Icon name={icon} size={15} color="onPrimary" />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: space.md },
    track: { alignItems: 'center' },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    pastLine: { backgroundColor: colors.primary },
    text: { flex: 1, paddingTop: space.xxs },
    spacedText: { paddingBottom: space.lg },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    past: { backgroundColor: colors.primary },
    current: { backgroundColor: colors.gold, boxShadow: `0 0 0 4px ${colors.activeTab}` },
    upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
    resolved: { backgroundColor: colors.tones.success.text },
    rejected: { backgroundColor: colors.tones.danger.text },
  });
