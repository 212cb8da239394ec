import { afterEach, beforeEach, describe, vi } from 'vitest';

const TIME_ZONES = ['UTC', 'America/Sao_Paulo', 'Europe/Amsterdam', 'Pacific/Auckland'];

/** Declares the tests of `defineTests` once for each of several device time zones. */
export function describeEachTimeZone(defineTests) {
  describe.each(TIME_ZONES)('in %s', (timeZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });
    defineTests(timeZone);
  });
}
