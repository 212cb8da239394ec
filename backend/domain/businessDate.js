export const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Returns the YYYY-MM-DD date in Morocco at `instant` (a Date, epoch milliseconds or ISO string).
 * Morocco is on UTC since 2026-09-20; many copies of the Africa/Casablanca zone lack that change.
 */
export function getBusinessDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Returns the YYYY-MM month of `date` (YYYY-MM-DD). */
export function getMonthOfDate(date) {
  return date.slice(0, 7);
}

/** Returns the integer year of `dateOrMonth` (YYYY-MM-DD or YYYY-MM). */
export function getYearOfDate(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns the days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function addDaysToDate(date, dayCount) {
  return getBusinessDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

export function addMonthsToMonth(month, monthCount) {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(getBusinessDate(firstDay));
}

/** Orders ISO dates, months and instants from earliest to latest. */
export function compareDates(firstDate, secondDate) {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}
