import { isLockTimeoutExceeded } from '../../utils/lockTimeout';

const START = { wallTime: 0, monotonicTime: 0 };

test.each([
  ['exactly 5 minutes', { wallTime: 300_000, monotonicTime: 300_000 }, false],
  ['5 minutes and 1 ms', { wallTime: 300_001, monotonicTime: 300_001 }, true],
  ['an hour in deep sleep', { wallTime: 3_600_000, monotonicTime: 2_000 }, true],
  ['a clock set before the start', { wallTime: -1, monotonicTime: 2_000 }, true],
  [
    'an hour with the clock set back 59 minutes',
    { wallTime: 60_000, monotonicTime: 3_600_000 },
    true,
  ],
])('%s (%j) exceeds the timeout: %s', (description, end, expected) => {
  expect(isLockTimeoutExceeded(START, end)).toBe(expected);
});
