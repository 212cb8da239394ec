import { buffer } from 'node:stream/consumers';
import { isRightToLeftLocale, sumBy } from '@dwira/domain';
import PDFDocument from 'pdfkit';
import { drawLine, layOutText } from './textLayout.js';
import { CELL_PADDING, COLORS, LINE_HEIGHT_RATIOS, PAGE, TEXT_STYLES } from './theme.js';

/** The baseline's distance below the middle of a line, as a multiple of the font size. */
const BASELINE_OFFSET_RATIO = 0.34;

/**
 * Lays out rows from top to bottom over A4 pages. Horizontal offsets run from the start edge, so
 * an Arabic document is mirrored.
 *
 * A row is `{ cells, fill?, hasRule?, padding? }` and a cell `{ paragraphs, width?, align? }`. The
 * cells without a `width` share the remaining width. `align` is start, end, or right for amounts,
 * whose decimals line up in both directions. A paragraph is `[text, styleName]`.
 */
export class PageFlow {
  top = PAGE.contentTop;

  /** A laid-out row that is drawn at the top of each new page, or null. */
  repeatedRow = null;

  constructor({ locale, title }) {
    this.direction = isRightToLeftLocale(locale) ? 'rtl' : 'ltr';
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      font: null,
      bufferPages: true,
      lang: locale,
      displayTitle: true,
      info: { Title: title, Creator: 'Dwira' },
    });
  }

  /** Returns the page coordinate of the left edge of a box at `start` from the start margin. */
  getLeft(start, width) {
    const offset = PAGE.margin + start;
    return this.direction === 'rtl' ? PAGE.width - offset - width : offset;
  }

  getLineHeight(line) {
    return line.style.size * LINE_HEIGHT_RATIOS[this.direction];
  }

  /** Returns `row` with its `height` and its `lines`, each with a `left` and a `top` in the row. */
  layOutRow(row) {
    const { cells, padding = 5 } = row;
    const fixedWidth = sumBy(cells, (cell) => cell.width ?? 0);
    const sharedWidth =
      (PAGE.contentWidth - fixedWidth) / cells.filter((cell) => !cell.width).length;
    const lines = [];
    let cellStart = 0;
    let height = 0;
    for (const { paragraphs, width = sharedWidth, align = 'start' } of cells) {
      const maxWidth = width - 2 * CELL_PADDING;
      const isEndAligned = align === 'end' || (align === 'right' && this.direction === 'ltr');
      let top = padding;
      for (const [text, styleName] of paragraphs) {
        const options = { style: TEXT_STYLES[styleName], maxWidth, direction: this.direction };
        for (const line of layOutText(this.document, text, options)) {
          const start = cellStart + CELL_PADDING + (isEndAligned ? maxWidth - line.width : 0);
          lines.push({ ...line, left: this.getLeft(start, line.width), top });
          top += this.getLineHeight(line);
        }
      }
      cellStart += width;
      height = Math.max(height, top + padding);
    }
    return { ...row, lines, height };
  }

  /** Draws a laid-out row at `top` of the current page, with no page break. */
  drawRow({ lines, height, fill, hasRule }, top) {
    if (fill) this.document.rect(PAGE.margin, top, PAGE.contentWidth, height).fill(fill);
    for (const line of lines) {
      const middle = top + line.top + this.getLineHeight(line) / 2;
      drawLine(this.document, line, line.left, middle + line.style.size * BASELINE_OFFSET_RATIO);
    }
    if (hasRule) this.drawRule(top + height, 0.5, COLORS.border);
  }

  drawRule(bottom, thickness, color) {
    this.document.rect(PAGE.margin, bottom - thickness, PAGE.contentWidth, thickness).fill(color);
  }

  addPage() {
    this.document.addPage();
    this.top = PAGE.contentTop;
    if (this.repeatedRow) this.appendRow(this.repeatedRow);
  }

  /** Starts a new page when `height` does not fit on this one and fits on an empty one. */
  reserveHeight(height) {
    const pageCapacity = PAGE.contentBottom - PAGE.contentTop - (this.repeatedRow?.height ?? 0);
    if (height > PAGE.contentBottom - this.top && height <= pageCapacity) this.addPage();
  }

  /** Appends a laid-out row. Only a row that is taller than a page is split between pages. */
  appendRow(row) {
    this.reserveHeight(row.height);
    let { lines, height } = row;
    while (height > PAGE.contentBottom - this.top) {
      const freeHeight = PAGE.contentBottom - this.top;
      const isFitting = (line) => line.top + this.getLineHeight(line) <= freeHeight;
      const nextLines = lines.filter((line) => !isFitting(line));
      if (nextLines.length === 0) break;
      const splitTop = Math.min(...nextLines.map((line) => line.top));
      this.drawRow({ fill: row.fill, lines: lines.filter(isFitting), height: splitTop }, this.top);
      lines = nextLines.map((line) => ({ ...line, top: line.top - splitTop }));
      height -= splitTop;
      this.addPage();
    }
    this.drawRow({ ...row, lines, height }, this.top);
    this.top += height;
  }

  /** Appends `rows`, on one page when they fit on one. */
  addRows(rows) {
    const laidOutRows = rows.map((row) => this.layOutRow(row));
    this.reserveHeight(sumBy(laidOutRows, (row) => row.height));
    laidOutRows.forEach((row) => this.appendRow(row));
  }

  addSpace(height) {
    this.top += height;
  }

  /** Ends the document and resolves to its bytes. */
  finish() {
    this.document.end();
    return buffer(this.document);
  }
}
