import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDaysToDate,
  addMonthsToMonth,
  compareDates,
  countDaysBetween,
  getBusinessDate,
  getMonthOfDate,
  getYearOfDate,
} from '../businessDate.js';
import { describeEachTimeZone } from './timeZones.js';

describeEachTimeZone(() => {
  test.each([
    ['2027-03-09T23:59:59.999Z', '2027-03-09'],
    ['2027-03-10T00:00:00.000Z', '2027-03-10'],
    [Date.UTC(2027, 6, 1, 23, 30), '2027-07-01'],
  ])('the business date at %s is %s', (instant, expected) => {
    expect(getBusinessDate(instant)).toBe(expected);
  });

  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2027-03-27', 10, '2027-04-06'],
  ])('%s plus %d days is %s', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });

  test.each([
    ['2027-12', 1, '2028-01'],
    ['2027-01', -1, '2026-12'],
    ['2027-03', -25, '2025-02'],
  ])('%s plus %d months is %s', (month, monthCount, expected) => {
    expect(addMonthsToMonth(month, monthCount)).toBe(expected);
  });

  test('countDaysBetween is the inverse of addDaysToDate', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        const endDate = addDaysToDate('2027-03-10', dayCount);

        expect(countDaysBetween('2027-03-10', endDate)).toBe(dayCount);
      }),
      { seed: 20270310 },
    );
  });

  test('the first day of a year is in that month and year', () => {
    expect([getMonthOfDate('2027-01-01'), getYearOfDate('2027-01-01')]).toEqual(['2027-01', 2027]);
  });
});

test('compareDates sorts from earliest to latest', () => {
  const dates = ['2027-02-01', '2026-12-31', '2027-01-15'];

  expect(dates.sort(compareDates)).toEqual(['2026-12-31', '2027-01-15', '2027-02-01']);
});
