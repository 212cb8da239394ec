import { expect, test } from 'vitest';
import { formatDate, formatMonth } from '../dateFormats.js';
import { describeEachTimeZone } from './timeZones.js';

const LOCAL_TIMES_AT_NOON_UTC = {
  UTC: '12:00',
  'America/Sao_Paulo': '09:00',
  'Europe/Amsterdam': '13:00',
  'Pacific/Auckland': '01:00',
};

describeEachTimeZone((timeZone) => {
  test.each([
    ['2027-01-01', '1 January 2027'],
    ['2027-12-31', '31 December 2027'],
    // Daylight saving time removed this midnight in São Paulo.
    ['2018-11-04', '4 November 2018'],
  ])('the date %s prints as stored', (date, expected) => {
    expect(formatDate(date, 'en')).toBe(expected);
  });

  test('a month prints as stored', () => {
    expect(formatMonth('2027-01', 'en')).toBe('January 2027');
  });

  test('an instant prints in the time of the device', () => {
    expect(formatDate('2027-01-15T12:00:00.000Z', 'en', 'time')).toBe(
      LOCAL_TIMES_AT_NOON_UTC[timeZone],
    );
  });
});

test.each([
  ['fr', 'full', '5 août 2027'],
  ['ar', 'full', '5 غشت 2027'],
  ['es', 'full', '5 de agosto de 2027'],
  ['nl', 'full', '5 augustus 2027'],
  ['ru', 'full', '5 августа 2027'],
  ['en', 'medium', '5 Aug 2027'],
  ['ar', 'medium', '5 غشت 2027'],
  ['en', 'numeric', '05/08/2027'],
  ['nl', 'numeric', '05-08-2027'],
  ['ru', 'numeric', '05.08.2027'],
])('a date in %s, style %s, is "%s"', (locale, style, expected) => {
  expect(formatDate('2027-08-05', locale, style)).toBe(expected);
});

test.each([
  ['fr', 'Août 2027'],
  ['ar', 'غشت 2027'],
  ['es', 'Agosto de 2027'],
  ['ru', 'Август 2027'],
])('a month label in %s is "%s"', (locale, expected) => {
  expect(formatMonth('2027-08', locale)).toBe(expected);
});
