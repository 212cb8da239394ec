const CURRENCY_SUFFIX = /\s*(mad|dhs?|د\.م\.?)$/i;

/** One separator before exactly three digits: "1,200" is 1200 in English and 1.2 in French. */
const AMBIGUOUS_AMOUNT = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part and the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
];

const MAX_AMOUNT_CENTS = 100_000_000_000;

/** Returns the integer cents of `amountText`, such as "1 200,50", "1200.5" or "-350 MAD". */
export function parseAmountCents(amountText) {
  const numberText = amountText.trim().replace(CURRENCY_SUFFIX, '');
  if (AMBIGUOUS_AMOUNT.test(numberText)) {
    throw new RangeError(
      `amount "${amountText}" is ambiguous: write ${numberText.replace(/[.,]/, '')} for thousands, or at most two decimals`,
    );
  }
  const unsignedText = numberText.replace(/^-/, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match) {
    throw new RangeError(
      `amount must be a number with at most two decimals, such as "1 200,50" or 1200.5, received "${amountText}"`,
    );
  }
  const [, integerPart, decimals = ''] = match;
  const amountCents = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (amountCents > MAX_AMOUNT_CENTS) {
    throw new RangeError(
      `amount must be at most ${MAX_AMOUNT_CENTS / 100}, received "${amountText}"`,
    );
  }
  return numberText.startsWith('-') ? -amountCents : amountCents;
}
