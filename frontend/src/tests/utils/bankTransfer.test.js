import {
  createTransferReference,
  formatAccountNumber,
  formatTransferAmount,
  normalizeBankCode,
} from '../../utils/bankTransfer';

test.each([
  '999 640 0000123456789012 34',
  'RIB : 999-640-0000123456789012-34',
  '٩٩٩٦٤٠٠٠٠٠١٢٣٤٥٦٧٨٩٠١٢٣٤',
])('the RIB stored as "%s" is normalized to its digits', (text) => {
  expect(normalizeBankCode(text)).toBe('999640000012345678901234');
});

test.each([
  ['999640000012345678901234', '999 640 0000 1234 5678 9012 34'],
  ['ma64999640000012345678901234', 'MA64 9996 4000 0012 3456 7890 1234'],
])('the account number %s is grouped as %s', (text, expectedText) => {
  expect(formatAccountNumber(text)).toBe(expectedText);
});

test.each([
  [170_000, 'fr', '1700'],
  [170_005, 'en', '1700.05'],
  [123_456_750, 'fr', '1234567,50'],
  [170_050, 'ar', '1700,50'],
  [7, 'ru', '0,07'],
])('%i cents in %s are copied as %s', (amountCents, locale, expectedText) => {
  expect(formatTransferAmount(amountCents, locale)).toBe(expectedText);
});

test.each([
  ['Appartement B12', 'APPARTEMENT B12 2027-01'],
  ['Étage 2, n°4 (côté rue)', 'ETAGE 2 N 4 COTE RUE 2027-01'],
  ['الشقة 7', 'APPT 7 2027-01'],
  ['عمارة أ شقة ١٢', 'IMM A APPT 12 2027-01'],
  ['عمارة ب شقة ۱۲', 'IMM B APPT 12 2027-01'],
  ['رياض 3', 'RYAD 3 2027-01'],
  ['<b>B12</b> & 🏠', 'B B12 B 2027-01'],
  ['Immeuble C, escalier 2, appartement 1204', 'IMM C ESC 2 APP 1204 2027-01'],
  ['', '2027-01'],
])('the reference of unit "%s" is %s', (unitLabel, expectedReference) => {
  expect(createTransferReference(unitLabel, ['2027-01'])).toBe(expectedReference);
});

test('a reference for several periods holds their range', () => {
  const periods = ['2027-01', '2026-11', '2026-12'];

  expect(createTransferReference('B12', periods)).toBe('B12 2026-11/2027-01');
});

test('a reference keeps the unit number within 35 characters', () => {
  const unitLabel = 'Résidence Les Jardins de la Plage, bloc C, appartement 12';

  const reference = createTransferReference(unitLabel, ['2026-11', '2027-01']);

  expect(reference).toBe('LA PLA BLO C APP 12 2026-11/2027-01');
});
