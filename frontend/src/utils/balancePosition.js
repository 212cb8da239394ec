/**
 * Returns "owed", "credit" or "settled" for a signed statement balance. The screen prints this
 * position as a word beside the absolute amount, in place of a sign.
 */
export function getBalancePosition(balanceCents) {
  if (balanceCents === 0) return 'settled';
  return balanceCents > 0 ? 'owed' : 'credit';
}
