import { LOCALES } from './locales.js';

export const DEFAULT_CURRENCY = 'MAD';

const NO_BREAK_SPACE = '\u00A0';

function createNumberFormats(options) {
  // ar-MA uses Western digits; plain "ar" does not on every platform.
  return Object.fromEntries(
    LOCALES.map((locale) => [
      locale,
      new Intl.NumberFormat(locale === 'ar' ? 'ar-MA' : locale, options),
    ]),
  );
}

const AMOUNT_FORMATS = createNumberFormats({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
const INTEGER_FORMATS = createNumberFormats({ maximumFractionDigits: 0 });
const PERCENT_FORMATS = createNumberFormats({ style: 'percent' });

/** Formats `amountCents` with two decimals and no currency. */
export function formatAmount(amountCents, locale) {
  // Intl prints negative zero with a minus sign.
  return AMOUNT_FORMATS[locale].format(amountCents === 0 ? 0 : amountCents / 100);
}

export function getCurrencyLabel(currency, locale) {
  return locale === 'ar' && currency === 'MAD' ? 'د.م.' : currency;
}

export function formatMoney(amountCents, locale, currency = DEFAULT_CURRENCY) {
  return formatAmount(amountCents, locale) + NO_BREAK_SPACE + getCurrencyLabel(currency, locale);
}

export function formatInteger(value, locale) {
  return INTEGER_FORMATS[locale].format(value);
}

/** Formats `ratio` (0 to 1) as a whole percentage. */
export function formatPercent(ratio, locale) {
  return PERCENT_FORMATS[locale].format(ratio);
}
