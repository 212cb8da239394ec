import { describe, expect, test } from 'vitest';
import { extractPdfText } from '../../../dev/testing/pdfText.js';
import { PageFlow } from '../../services/pdf/pageFlow.js';
import { createTextRow } from '../../services/pdf/tables.js';
import { embedCode, embedText } from '../../services/pdf/textRuns.js';
import { PAGE } from '../../services/pdf/theme.js';

function layOutLines(text, locale) {
  return new PageFlow({ locale, title: 'Test' }).layOutRow(createTextRow(text, 'body')).lines;
}

/** Returns the runs of a one-line `text` from left to right, without the spaces. */
function listVisualRuns(text, locale) {
  const [line] = layOutLines(text, locale);
  return line.runs.map((run) => run.text.trim()).filter(Boolean);
}

async function renderText(text) {
  const flow = new PageFlow({ locale: 'en', title: 'Test' });
  flow.addRows([createTextRow(text, 'body')]);
  return extractPdfText((await flow.finish()).toString('base64')).trim();
}

describe('direction', () => {
  test.each([
    ['an Arabic name in French', `De ${embedText('سلمى بناني')}`, 'fr', ['De', 'بناني', 'سلمى']],
    ['a Cyrillic name in Arabic', `من ${embedText('Иван Петров')}`, 'ar', ['Иван Петров', 'من']],
    ['a reference in Arabic', `وصل ${embedCode('2027-14 B')}`, 'ar', ['2027-14 B', 'وصل']],
    ['brackets in Arabic', 'وصل (شيك)', 'ar', ['(', 'شيك', ')', 'وصل']],
    ['Arabic-Indic digits', 'وصل ١٢٣', 'ar', ['١', '٢', '٣', 'وصل']],
    ['a stored direction override', `${embedText('a\u2069\u202E')} 120`, 'fr', ['a 120']],
  ])('orders %s', (_name, text, locale, expectedRuns) => {
    expect(listVisualRuns(text, locale)).toEqual(expectedRuns);
  });

  test('an Arabic line starts at the mirror image of the French start', () => {
    const [frenchLine] = layOutLines('B12', 'fr');
    const [arabicLine] = layOutLines('B12', 'ar');

    expect(arabicLine.left + arabicLine.width).toBeCloseTo(PAGE.width - frenchLine.left);
  });

  test('a wrapped Arabic paragraph has its first word on the first line', () => {
    const [firstLine] = layOutLines(`أول ${'كلمة '.repeat(60)}`, 'ar');

    expect(firstLine.runs.at(-1).text).toBe('أول');
  });
});

describe('wrapping', () => {
  test.each([
    ['words', 'word '.repeat(200)],
    ['an unbroken Latin word', 'W'.repeat(400)],
    ['an unbroken Arabic word', 'المصعد'.repeat(80)],
    ['an unbroken word of mixed scripts', 'مصعدLift12'.repeat(60)],
  ])('keeps all of %s inside the margins', (_name, text) => {
    const lines = layOutLines(text, 'fr');

    const drawnText = lines.flatMap((line) => line.runs.map((run) => run.text)).join('');
    const rightEdge = Math.max(...lines.map((line) => line.left + line.width));
    expect(drawnText.replaceAll(' ', '')).toHaveLength(text.replaceAll(' ', '').length);
    expect(rightEdge).toBeLessThanOrEqual(PAGE.width - PAGE.margin);
  });

  test('a row that is taller than a page continues on the next one', async () => {
    const text = await renderText('word '.repeat(1500));

    expect(text.split('\f')).toHaveLength(2);
    expect(text.match(/word/g)).toHaveLength(1500);
  });

  test('a stored value of a megabyte ends in an ellipsis', async () => {
    expect(await renderText(embedText('word '.repeat(200_000)))).toMatch(/^(word\s+){1000}…$/);
  });
});

describe('characters', () => {
  test('a character that no font has leaves the rest of the line intact', async () => {
    expect(await renderText('Zoë 王 😀 O’Neil 120')).toBe('Zoë \uFFFD \uFFFD O’Neil 120');
  });

  test('line breaks and control characters become one space', async () => {
    expect(await renderText('first\r\n\t\u0000second')).toBe('first second');
  });

  test('an earlier document does not change the text of a later one', async () => {
    await renderText('Žý Хй');

    expect(await renderText('Zy Xи')).toBe('Zy Xи');
  });
});
