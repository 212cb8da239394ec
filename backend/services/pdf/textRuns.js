import { isolateLeftToRight, isolateText } from '@dwira/domain';
import createBidi from 'bidi-js';
import { findFontFamily } from './fonts.js';

const bidi = createBidi();

/** Bounds the rendering time of one field; a Firestore string can hold a megabyte. */
const MAX_VALUE_LENGTH = 5000;
const MISSING_GLYPH = '\uFFFD';

const BREAKING_WHITESPACE = /[ \p{Cc}\p{Zl}\p{Zp}]+/gu;
const DIRECTION_CONTROLS = /\p{Bidi_Control}/gu;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const LETTER_OR_MARK = /[\p{L}\p{M}]/u;

function sanitizeValue(value) {
  const text = value.replace(DIRECTION_CONTROLS, '').trim();
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

/** Prepares a stored name or label, so that it cannot reorder the adjacent text. */
export function embedText(value) {
  return isolateText(sanitizeValue(value));
}

/** Prepares a stored reference, email or phone number, which always reads left to right. */
export function embedCode(value) {
  return isolateLeftToRight(sanitizeValue(value));
}

function replaceMissingGlyph(character) {
  if (INVISIBLE_CHARACTER.test(character)) return character.length === 1 ? character : '';
  if (findFontFamily(character)) return character;
  const equivalent = character.normalize('NFKC');
  return [...equivalent].every(findFontFamily) ? equivalent : MISSING_GLYPH;
}

function normalizeText(text) {
  const singleLineText = text.normalize('NFC').replace(BREAKING_WHITESPACE, ' ');
  // The narrow no-break space of French amounts is too thin to separate thousands in print.
  return Array.from(singleLineText.replaceAll('\u202F', '\u00A0'), replaceMissingGlyph).join('');
}

/**
 * fontkit shapes and reverses any string in the Arabic script, and no other string. A run therefore
 * holds Arabic letters only, left-to-right text only, or a single character.
 */
function isMergeable(character, family, isRightToLeft) {
  if (family === 'arabic') return isRightToLeft && LETTER_OR_MARK.test(character);
  return !isRightToLeft && character !== ' ';
}

/**
 * Splits `rawText` into runs `{ text, family, startIndex }` in logical order; a space is a run of
 * its own. `sortVisually(lineRuns)` returns the runs of one line from left to right.
 */
export function splitIntoRuns(rawText, direction) {
  const text = normalizeText(rawText);
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const runs = [];
  let openRun = null;
  let nextIndex = 0;
  for (const character of text) {
    const startIndex = nextIndex;
    nextIndex += character.length;
    if (INVISIBLE_CHARACTER.test(character)) {
      openRun = null;
      continue;
    }
    const level = embedding.levels[startIndex];
    const isRightToLeft = level % 2 === 1;
    const family = findFontFamily(character);
    const canMerge = isMergeable(character, family, isRightToLeft);
    if (canMerge && openRun?.family === family && openRun.level === level) {
      openRun.text += character;
    } else {
      const glyph = (isRightToLeft && bidi.getMirroredCharacter(character)) || character;
      runs.push({ text: glyph, family, level, startIndex });
      openRun = canMerge ? runs.at(-1) : null;
    }
  }

  function sortVisually(lineRuns) {
    const runsByIndex = new Map(lineRuns.map((run) => [run.startIndex, run]));
    const firstIndex = lineRuns[0].startIndex;
    const lastIndex = lineRuns.at(-1).startIndex;
    return bidi
      .getReorderedIndices(text, embedding, firstIndex, lastIndex)
      .slice(firstIndex, lastIndex + 1)
      .map((index) => runsByIndex.get(index))
      .filter(Boolean);
  }

  return { runs, sortVisually };
}
