import { formatDate } from '@dwira/domain';
import { loadTranslations } from '../translation.js';
import { PageFlow } from './pageFlow.js';
import { createTextRow } from './tables.js';
import { embedCode, embedText } from './textRuns.js';
import { CELL_PADDING, COLORS, PAGE } from './theme.js';

export const getPdfTranslator = loadTranslations('pdf');
export const SECTION_GAP = 16;

const BANNER_HEIGHT = 84;
const MARK_SIZE = 36;

// The Dwira mark, in a square of MARK_VIEWBOX_SIZE units.
const MARK_VIEWBOX_SIZE = 64;
const MARK_WALLS = 'M3 62H61 M9 62V10H19V2H45V10H55V62 M21.5 18V23 M32 18V23 M42.5 18V23';
const MARK_DOOR = 'M24.5 62V49.5A11 11 0 1 1 39.5 49.5V62Z';

export function joinTexts(texts) {
  return texts.filter(Boolean).join(' · ');
}

function drawMark(document, left, top) {
  document.save().translate(left, top);
  document.scale(MARK_SIZE / MARK_VIEWBOX_SIZE);
  document.path(MARK_WALLS).lineWidth(4).lineCap('round').lineJoin('round').stroke(COLORS.gold);
  document.path(MARK_DOOR).fill(COLORS.gold).restore();
}

function drawBanner(flow, title) {
  const { document } = flow;
  document.rect(0, 0, PAGE.width, BANNER_HEIGHT).fill(COLORS.navy);
  document.rect(0, BANNER_HEIGHT, PAGE.width, 3).fill(COLORS.gold);
  drawMark(document, flow.getLeft(CELL_PADDING, MARK_SIZE), (BANNER_HEIGHT - MARK_SIZE) / 2);
  const row = flow.layOutRow({
    cells: [
      { width: MARK_SIZE + CELL_PADDING, paragraphs: [] },
      { width: 80, paragraphs: [['Dwira', 'banner']] },
      { align: 'end', paragraphs: [[title, 'banner']] },
    ],
  });
  flow.drawRow(row, (BANNER_HEIGHT - row.height) / 2 + 2);
  flow.top = BANNER_HEIGHT + SECTION_GAP;
}

function createPartiesRow(building, t) {
  const managerContacts = [building.managerEmail, building.managerPhone].filter(Boolean);
  const buildingParagraphs = [
    [t('building'), 'caption'],
    [embedText(building.name), 'heading'],
    [embedText(building.address ?? ''), 'body'],
    [embedText(building.city), 'body'],
  ];
  const managerParagraphs = [
    [t('manager'), 'caption'],
    [embedText(building.managerName), 'heading'],
    ...managerContacts.map((contact) => [embedCode(contact), 'body']),
  ];
  return { cells: [{ paragraphs: buildingParagraphs }, { paragraphs: managerParagraphs }] };
}

/** Draws the first line only of `text` and of `endText`, because a page margin cannot grow. */
function drawMarginRow(flow, text, endText, top) {
  const row = flow.layOutRow({
    cells: [
      { paragraphs: [[text, 'caption']] },
      { width: 120, align: 'end', paragraphs: [[endText, 'caption']] },
    ],
    padding: 0,
  });
  flow.drawRow({ lines: row.lines.filter((line) => line.top === 0) }, top);
}

function drawPageMargins(flow, { heading, footerText, unitText, t }) {
  const pageCount = flow.document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    flow.document.switchToPage(pageIndex);
    if (pageIndex > 0) {
      drawMarginRow(flow, heading, unitText, PAGE.contentTop - 34);
      flow.drawRule(PAGE.contentTop - 14, 1.5, COLORS.gold);
    }
    const pageText = t('page', { pageNumber: pageIndex + 1, pageCount });
    flow.drawRule(PAGE.footerTop, 0.5, COLORS.border);
    drawMarginRow(flow, footerText, pageText, PAGE.footerTop + 6);
  }
}

/**
 * Resolves to the bytes of a branded PDF: the banner with `title`, the building and its manager,
 * the rows of `addContent(flow)`, then `closingRows` and `notes` together on one page.
 * `identifier` names the document on later pages, and `footerNote` is on every page.
 */
export function renderLetterhead(options, addContent) {
  const { locale, title, identifier, building, unit, issueDate } = options;
  const { closingRows = [], notes, footerNote } = options;
  const t = getPdfTranslator(locale);
  const flow = new PageFlow({ locale, title });
  drawBanner(flow, title);
  flow.addRows([createPartiesRow(building, t)]);
  flow.addSpace(SECTION_GAP);
  addContent(flow);
  flow.addSpace(SECTION_GAP);
  const noteRows = [...notes, t('source')].map((note) => createTextRow(note, 'caption', 1));
  flow.addRows([...closingRows, createTextRow('', 'caption'), ...noteRows]);
  const issueText = t('issuedOn', { date: formatDate(issueDate, locale) });
  drawPageMargins(flow, {
    heading: joinTexts([title, identifier, embedText(building.name)]),
    footerText: joinTexts([issueText, footerNote]),
    unitText: t('unitNamed', { label: embedText(unit.label) }),
    t,
  });
  return flow.finish();
}
