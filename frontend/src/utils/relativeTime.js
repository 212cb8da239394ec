import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const MAX_RELATIVE_DAY_COUNT = 30;

const UNITS = [
  { name: 'days', durationMs: millisecondsInDay },
  { name: 'hours', durationMs: millisecondsInHour },
  { name: 'minutes', durationMs: millisecondsInMinute },
];

/** Returns text such as "2 hours ago", or null when `ageMs` is old enough to need a date. */
export function formatAge(ageMs, t) {
  if (ageMs >= MAX_RELATIVE_DAY_COUNT * millisecondsInDay) return null;
  const unit = UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) return t('notifications.age.now');
  return t(`notifications.age.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) });
}
