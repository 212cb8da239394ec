/** `residentId` is the seeded login that a scene uses unless it names another. */
export const VARIANTS = {
  fr: { locale: 'fr', residentId: 'salma' },
  ar: { locale: 'ar', residentId: 'khadija' },
  dark: { locale: 'fr', residentId: 'salma', colorScheme: 'dark' },
  ru320: { locale: 'ru', residentId: 'salma', width: 320, height: 640 },
  large: { locale: 'nl', residentId: 'salma', fontScale: 2 },
};
