import { format } from 'date-fns/format';
import { arMA } from 'date-fns/locale/ar-MA';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { nl } from 'date-fns/locale/nl';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

const DATE_FNS_LOCALES = { fr, en: enGB, ar: arMA, es, nl, ru };

const DATE_PATTERNS = {
  full: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  numeric: 'dd/MM/yyyy',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  day: 'd',
  monthYear: 'LLLL yyyy',
  month: 'LLLL',
  monthShort: 'LLL',
  monthNarrow: 'LLLLL',
  time: 'HH:mm',
};

const PATTERN_OVERRIDES = {
  // Moroccan Arabic does not abbreviate month names.
  ar: { medium: 'd MMMM yyyy', dayMonthShort: 'd MMMM', monthShort: 'LLLL', monthNarrow: 'L' },
  es: { full: "d 'de' MMMM 'de' yyyy", dayMonth: "d 'de' MMMM", monthYear: "LLLL 'de' yyyy" },
  nl: { numeric: 'dd-MM-yyyy' },
  ru: { numeric: 'dd.MM.yyyy' },
};

/**
 * Formats `isoValue` in a `style` of DATE_PATTERNS. A date (YYYY-MM-DD) or a month (YYYY-MM)
 * prints as stored in every time zone; an ISO instant prints in the time zone of the device.
 */
export function formatDate(isoValue, locale, style = 'full') {
  const pattern = PATTERN_OVERRIDES[locale]?.[style] ?? DATE_PATTERNS[style];
  return format(parseISO(isoValue), pattern, { locale: DATE_FNS_LOCALES[locale] });
}

/** Formats `month` (YYYY-MM) as a label, with a capital first letter. */
export function formatMonth(month, locale, style = 'monthYear') {
  const text = formatDate(month, locale, style);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
