import { formatAmount } from '@dwira/domain';
import { transliterateWords } from './transliteration';

/** One line of a SWIFT message's remittance information. */
const MAX_REFERENCE_LENGTH = 35;
const ABBREVIATION_LENGTH = 3;

/** Bank code, city code, 16-digit account number and check digits. */
const MOROCCAN_RIB = /^(\d{3})(\d{3})(\d{4})(\d{4})(\d{4})(\d{4})(\d{2})$/;

/** Returns a stored RIB, IBAN or SWIFT code without separators or a "RIB" prefix. */
export function normalizeBankCode(text) {
  return transliterateWords(text)
    .join('')
    .replace(/^RIB(?=\d+$)/, '');
}

/** Groups a Moroccan RIB by its fields, and any other account number by four characters. */
export function formatAccountNumber(text) {
  const accountNumber = normalizeBankCode(text);
  const groups = accountNumber.match(MOROCCAN_RIB)?.slice(1) ?? accountNumber.match(/.{1,4}/g);
  return groups?.join(' ') ?? text;
}

/**
 * Returns `amountCents` for the amount field of a bank's app: no grouping, no currency, and the
 * decimal separator of `locale`. A whole amount has no decimals, because a field that drops the
 * separator would multiply it by 100.
 */
export function formatTransferAmount(amountCents, locale) {
  if (amountCents % 100 === 0) return String(amountCents / 100);
  const decimalSeparator = formatAmount(0, locale).charAt(1);
  return (amountCents / 100).toFixed(2).replace('.', decimalSeparator);
}

/** Abbreviates the words without a digit, then keeps the end, which holds the unit's number. */
function shortenUnitLabel(words, maxLength) {
  const label = words.join(' ');
  if (label.length <= maxLength) return label;
  return words
    .map((word) => (/\d/.test(word) ? word : word.slice(0, ABBREVIATION_LENGTH)))
    .join(' ')
    .slice(-maxLength);
}

/**
 * Returns a reference in the SWIFT character set, such as "APPARTEMENT B12 2027-01". Several
 * `periods` (YYYY-MM) give their range: "2026-11/2027-01".
 */
export function createTransferReference(unitLabel, periods) {
  const sortedPeriods = [...periods].sort();
  const periodRange = [...new Set([sortedPeriods[0], sortedPeriods.at(-1)])].join('/');
  const maxLabelLength = MAX_REFERENCE_LENGTH - periodRange.length - 1;
  return `${shortenUnitLabel(transliterateWords(unitLabel), maxLabelLength)} ${periodRange}`.trim();
}
