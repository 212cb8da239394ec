import { sumBy } from '@dwira/domain';
import { FONTS } from './fonts.js';
import { splitIntoRuns } from './textRuns.js';

const CHARACTER_WITH_MARKS = /.\p{M}*/gu;

function selectFont(document, family, style) {
  return document.font(FONTS[family][style.weight]).fontSize(style.size);
}

function sumWidths(runs) {
  return sumBy(runs, (run) => run.width);
}

function groupIntoWords(runs) {
  const words = [{ spaces: [], runs: [] }];
  for (const run of runs) {
    if (run.text === ' ') words.push({ spaces: [run], runs: [] });
    else words.at(-1).runs.push(run);
  }
  return words.filter((word) => word.runs.length > 0);
}

/** Splits `run` into pieces of at most `maxWidth`, of which the first fits in `firstWidth`. */
function splitRun(run, firstWidth, maxWidth, measureRun) {
  const pieces = [];
  let piece = { ...run, text: '' };
  let availableWidth = firstWidth;
  for (const { 0: character, index } of run.text.matchAll(CHARACTER_WITH_MARKS)) {
    const longerPiece = measureRun({ ...piece, text: piece.text + character });
    if (longerPiece.width <= availableWidth) {
      piece = longerPiece;
    } else {
      if (piece.text) pieces.push(piece);
      piece = measureRun({ ...run, text: character, startIndex: run.startIndex + index });
      availableWidth = maxWidth;
    }
  }
  return [...pieces, piece];
}

/** Breaks `runs` into lines at spaces, and inside a word that is wider than `maxWidth`. */
function wrapRuns(runs, maxWidth, measureRun) {
  const lines = [[]];
  const getFreeWidth = () => maxWidth - sumWidths(lines.at(-1));
  const appendRuns = (spaces, wordRuns) => {
    if (lines.at(-1).length === 0) lines.at(-1).push(...wordRuns);
    else if (sumWidths([...spaces, ...wordRuns]) > getFreeWidth()) lines.push([...wordRuns]);
    else lines.at(-1).push(...spaces, ...wordRuns);
  };

  for (const word of groupIntoWords(runs)) {
    if (sumWidths(word.runs) <= maxWidth) {
      appendRuns(word.spaces, word.runs);
      continue;
    }
    lines.push([]);
    for (const run of word.runs) {
      for (const piece of splitRun(run, getFreeWidth(), maxWidth, measureRun)) {
        appendRuns([], [piece]);
      }
    }
  }
  return lines.filter((line) => line.length > 0);
}

/** Joins adjacent runs of the latin family, which are in visual order, into one text operation. */
function mergeLatinRuns(runs) {
  const mergedRuns = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (run.family === 'latin' && previousRun?.family === 'latin') previousRun.text += run.text;
    else mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

/** Returns the lines `{ runs, width, style }` of `text`, each at most `maxWidth` points wide. */
export function layOutText(document, text, { style, maxWidth, direction }) {
  const measureRun = (run) => ({
    ...run,
    width: selectFont(document, run.family, style).widthOfString(run.text),
  });
  const { runs, sortVisually } = splitIntoRuns(text, direction);
  return wrapRuns(runs.map(measureRun), maxWidth, measureRun).map((lineRuns) => {
    const visualRuns = mergeLatinRuns(sortVisually(lineRuns)).map(measureRun);
    return { runs: visualRuns, width: sumWidths(visualRuns), style };
  });
}

export function drawLine(document, { runs, style }, left, baseline) {
  document.fillColor(style.color);
  let runLeft = left;
  for (const run of runs) {
    // Passing `features` would bypass the per-word shaping cache of pdfkit.
    selectFont(document, run.family, style).text(run.text, runLeft, baseline, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    runLeft += run.width;
  }
}
