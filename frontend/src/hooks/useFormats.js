import {
  formatAmount,
  formatDate,
  formatInteger,
  formatMoney,
  formatMonth,
  formatPercent,
  getCurrencyLabel,
  getYearOfDate,
} from '@dwira/domain';
import { useMemo } from 'react';
import { useBusinessDate } from '../context/BusinessDateProvider';
import { useLocale } from '../context/LocaleProvider';
import { useProfile } from '../context/ProfileContext';

/** French separates thousands with U+202F, which is too narrow to see in IBM Plex Sans. */
function widenSpaces(text) {
  return text.replaceAll('\u202F', '\u00A0');
}

/** Returns the domain's formatters, bound to the current language and the building's currency. */
export function useFormats() {
  const locale = useLocale();
  const { currency } = useProfile().building;
  const currentYear = getYearOfDate(useBusinessDate());

  return useMemo(
    () => ({
      currencyLabel: getCurrencyLabel(currency, locale),
      formatMoney: (amountCents) => widenSpaces(formatMoney(amountCents, locale, currency)),
      formatAmount: (amountCents) => widenSpaces(formatAmount(amountCents, locale)),
      formatInteger: (value) => widenSpaces(formatInteger(value, locale)),
      formatPercent: (ratio) => formatPercent(ratio, locale),
      formatDate: (isoValue, style) => formatDate(isoValue, locale, style),
      formatMonth: (month, style) => formatMonth(month, locale, style),
      /** Prints the year only when it is not the current one. */
      formatShortDate: (isoValue) =>
        formatDate(
          isoValue,
          locale,
          getYearOfDate(isoValue) === currentYear ? 'dayMonthShort' : 'medium',
        ),
    }),
    [locale, currency, currentYear],
  );
}
