import { addDaysToDate, addMonthsToMonth, getMonthOfDate } from '@dwira/domain';

export const SEED_MONTH_COUNT = 36;
const DAYS_UNTIL_NEXT_DUE_DATE = 4;

/** Returns day `dayOfMonth` of `month`, or the last day of a shorter month. */
export function getDateInMonth(month, dayOfMonth) {
  const lastDate = addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1);
  const date = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  return date < lastDate ? date : lastDate;
}

/** Returns the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(lastMonth, monthCount) {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonthsToMonth(lastMonth, index + 1 - monthCount),
  );
}

/** Returns `monthCount` monthly due dates, oldest first. Only the last is after `today`. */
export function listDueDates(today, monthCount = SEED_MONTH_COUNT) {
  const nextDueDate = addDaysToDate(today, DAYS_UNTIL_NEXT_DUE_DATE);
  const dayOfMonth = Number(nextDueDate.slice(-2));
  return listMonths(getMonthOfDate(nextDueDate), monthCount).map((month) =>
    getDateInMonth(month, dayOfMonth),
  );
}

/** Returns the Date of `time` (HH:mm, UTC) on `date` plus `dayOffset` days. */
export function getInstant(date, dayOffset, time) {
  return new Date(`${addDaysToDate(date, dayOffset)}T${time}:00Z`);
}
