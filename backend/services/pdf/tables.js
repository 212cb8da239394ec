import { COLORS } from './theme.js';

/** The height of a title, a header and a row of two lines, which must start on the same page. */
const MIN_TABLE_HEIGHT = 110;

/** Returns a row of `columns` (`{ width?, align? }`) with one list of paragraphs for each. */
export function createRow(columns, paragraphLists, rowOptions) {
  const cells = columns.map((column, index) => ({ ...column, paragraphs: paragraphLists[index] }));
  return { cells, hasRule: true, ...rowOptions };
}

/** Returns a row of one full-width paragraph. */
export function createTextRow(text, styleName, padding) {
  return { cells: [{ paragraphs: [[text, styleName]] }], padding };
}

export function createTotalRow(columns, texts) {
  const paragraphLists = texts.map((text) => [[text, 'strong']]);
  return createRow(columns, paragraphLists, { fill: COLORS.inset, padding: 7 });
}

/**
 * Adds a table whose header, the `title` of each of `columns`, repeats on every page. The last
 * two `rows` stay together, so that a total is never alone on a page.
 */
export function addTable(flow, { title, columns, rows }) {
  const columnTitles = columns.map((column) => [[column.title, 'columnTitle']]);
  const headerRow = flow.layOutRow(
    createRow(columns, columnTitles, { fill: COLORS.navy, hasRule: false, padding: 6 }),
  );
  flow.reserveHeight(MIN_TABLE_HEIGHT);
  flow.addRows([createTextRow(title, 'heading')]);
  flow.appendRow(headerRow);
  flow.repeatedRow = headerRow;
  rows.slice(0, -2).forEach((row) => flow.addRows([row]));
  flow.addRows(rows.slice(-2));
  flow.repeatedRow = null;
}
