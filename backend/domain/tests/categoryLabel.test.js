import { expect, test } from 'vitest';
import { getCategoryLabel } from '../expenses.js';

test.each([
  [{ fr: 'Eau', ar: 'الماء' }, 'الماء'],
  [{ fr: 'Eau', en: 'Water' }, 'Eau'],
  [{ fr: 'Eau', ar: '' }, 'Eau'],
  [{ fr: 'Eau', ar: '  ' }, 'Eau'],
  [{ fr: '', en: 'Water' }, 'water'],
  [undefined, 'water'],
])('with labels %j the Arabic label is "%s"', (labels, expected) => {
  expect(getCategoryLabel({ key: 'water', labels }, 'ar')).toBe(expected);
});
