import { getYearOfDate } from '@dwira/domain';

/** Groups `items`, which are sorted by date, into GroupedList sections whose key is the year. */
export function groupByYear(items, getDate) {
  const sections = [];
  for (const item of items) {
    const year = getYearOfDate(getDate(item));
    if (sections.at(-1)?.key !== year) sections.push({ key: year, items: [] });
    sections.at(-1).items.push(item);
  }
  return sections;
}
