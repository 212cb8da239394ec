import { convertToWesternDigits } from '@dwira/domain';

/** The usual words of a unit's label, as a Moroccan manager writes them in Latin letters. */
const LATIN_BY_ARABIC_WORD = new Map([
  ['شقة', 'APPT'],
  ['عمارة', 'IMM'],
  ['بلوك', 'BLOC'],
  ['طابق', 'ETAGE'],
  ['فيلا', 'VILLA'],
  ['محل', 'LOCAL'],
  ['مكتب', 'BUREAU'],
  ['رقم', 'N'],
]);

const LATIN_BY_LETTER = {
  ا: 'A',
  ب: 'B',
  ت: 'T',
  ث: 'TH',
  ج: 'J',
  ح: 'H',
  خ: 'KH',
  د: 'D',
  ذ: 'DH',
  ر: 'R',
  ز: 'Z',
  س: 'S',
  ش: 'CH',
  ص: 'S',
  ض: 'D',
  ط: 'T',
  ظ: 'DH',
  ع: 'A',
  غ: 'GH',
  ف: 'F',
  ق: 'Q',
  ك: 'K',
  ل: 'L',
  م: 'M',
  ن: 'N',
  ه: 'H',
  و: 'W',
  ي: 'Y',
  ى: 'A',
  ة: 'A',
  ڤ: 'V',
  گ: 'G',
  پ: 'P',
  Œ: 'OE',
  Æ: 'AE',
};

const ARABIC_WORD = /[\u0621-\u064A]+/g;
const ARABIC_ARTICLE = /^ال/;

/** Latin accents, Arabic vowel marks and hamzas, and the tatweel. */
const DIACRITICS = /[\u0300-\u036F\u0640\u064B-\u065F]/g;

function convertWord(word) {
  const latinWord = LATIN_BY_ARABIC_WORD.get(word.replace(ARABIC_ARTICLE, ''));
  return latinWord ? ` ${latinWord} ` : word;
}

function convertCharacter(character) {
  return LATIN_BY_LETTER[character] ?? character;
}

/** Returns the words of `text` in the characters A–Z and 0–9. Any other character is a separator. */
export function transliterateWords(text) {
  const plainText = convertToWesternDigits(text)
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .toUpperCase();
  const latinText = Array.from(plainText.replace(ARABIC_WORD, convertWord), convertCharacter);
  return latinText.join('').match(/[A-Z0-9]+/g) ?? [];
}
