import { EXPENSE_CATEGORIES } from '../../../../dev/seed/expenseCategories';
import { getCategoryColor } from '../../theme/categoryColors';

const SEEDED_KEYS = EXPENSE_CATEGORIES.map(({ id }) => id);

/** On the scale of calculateColorDistance, where black to white is 765. */
const MIN_COLOR_DISTANCE = 90;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
}

/** The "redmean" approximation of the perceived difference between two sRGB colours. */
function calculateColorDistance(firstColor, secondColor) {
  const [first, second] = [firstColor, secondColor].map(parseChannels);
  const redRatio = (first[0] + second[0]) / 510;
  const weights = [2 + redRatio, 4, 3 - redRatio];
  return Math.hypot(
    ...weights.map((weight, index) => Math.sqrt(weight) * (first[index] - second[index])),
  );
}

test.each([false, true])('the seeded categories are distinguishable with isDark %s', (isDark) => {
  const keyPairs = SEEDED_KEYS.flatMap((key, index) =>
    SEEDED_KEYS.slice(index + 1).map((otherKey) => [key, otherKey]),
  );

  const similarPairs = keyPairs.filter(
    (keys) =>
      calculateColorDistance(...keys.map((key) => getCategoryColor(key, isDark))) <
      MIN_COLOR_DISTANCE,
  );

  expect(similarPairs).toEqual([]);
});

test.each(['heating', 'constructor', 'تدفئة', ''])(
  'the unknown category "%s" has a colour that no seeded category has',
  (key) => {
    const color = getCategoryColor(key, false);

    expect(color).toMatch(/^#[0-9A-F]{6}$/);
    expect(SEEDED_KEYS.map((seededKey) => getCategoryColor(seededKey, false))).not.toContain(color);
  },
);
