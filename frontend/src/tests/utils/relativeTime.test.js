import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createTranslator } from '../../i18n/createTranslator';
import { formatAge } from '../../utils/relativeTime';

test.each([
  [-millisecondsInHour, 'Just now'],
  [millisecondsInMinute - 1, 'Just now'],
  [millisecondsInMinute, '1 minute ago'],
  [millisecondsInHour - 1, '59 minutes ago'],
  [millisecondsInHour, '1 hour ago'],
  [millisecondsInDay - 1, '23 hours ago'],
  [29 * millisecondsInDay, '29 days ago'],
  [30 * millisecondsInDay, null],
])('an age of %i ms is formatted as %p', (ageMs, expected) => {
  expect(formatAge(ageMs, createTranslator('en').t)).toBe(expected);
});

test.each([
  ['ru', 1, '1 день назад'],
  ['ru', 2, '2 дня назад'],
  ['ru', 5, '5 дней назад'],
  ['ru', 11, '11 дней назад'],
  ['ru', 21, '21 день назад'],
  ['ar', 1, 'قبل يوم'],
  ['ar', 2, 'قبل يومين'],
  ['ar', 5, 'قبل 5 أيام'],
  ['ar', 11, 'قبل 11 يومًا'],
  ['ar', 21, 'قبل 21 يومًا'],
])('locale %s has the correct plural for %i days', (locale, dayCount, expected) => {
  const text = formatAge(dayCount * millisecondsInDay, createTranslator(locale).t);

  expect(text.replace(/[\u2068\u2069]/g, '')).toBe(expected);
});
