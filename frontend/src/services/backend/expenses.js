import {
  compareDates,
  expenseCategorySchema,
  expenseSchema,
  isMonthInRange,
  listMonthsOfYear,
  summarizeExpenseYear,
} from '@dwira/domain';
import { where } from 'firebase/firestore/lite';
import { RequestError } from '../../utils/requestErrors';
import { runRequest } from './runRequest';

const MISSING_FILE_STATUSES = [404, 410];

function compareExpensesNewestFirst(first, second) {
  return compareDates(second.date, first.date) || second.amountCents - first.amountCents;
}

export function createExpenseService({ fetchDocuments }) {
  async function fetchExpenses(buildingId, ...monthConstraints) {
    const constraints = [where('buildingId', '==', buildingId), ...monthConstraints];
    const result = await fetchDocuments('expenses', constraints, expenseSchema);
    return { expenses: result.documents, hasMalformedExpense: result.malformedIds.length > 0 };
  }

  return {
    async fetchCategories() {
      return (await fetchDocuments('expenseCategories', [], expenseCategorySchema)).documents;
    },

    /** Resolves to `{ expenses, hasMalformedExpense }`, with the newest expense first. */
    async fetchMonth(buildingId, month) {
      const result = await fetchExpenses(buildingId, where('month', '==', month));
      return { ...result, expenses: result.expenses.sort(compareExpensesNewestFirst) };
    },

    /**
     * Resolves to the result of summarizeExpenseYear and `hasMalformedExpense`. Only the months in
     * `monthRange` count, so that the total is the sum of the months that a resident can open.
     */
    async fetchYearTotals(buildingId, year, monthRange) {
      const months = listMonthsOfYear(year).filter((month) => isMonthInRange(month, monthRange));
      const { expenses, hasMalformedExpense } = await fetchExpenses(
        buildingId,
        where('month', '>=', months[0]),
        where('month', '<=', months.at(-1)),
      );
      return { ...summarizeExpenseYear(expenses, year), hasMalformedExpense };
    },

    /**
     * Resolves to the media type of the file at `url`, or null when its host gives none. The host
     * is the manager's, so the request has no credentials. A refusal is not a failure: a signed
     * URL can deny HEAD and allow GET.
     */
    fetchAttachmentType: (url) =>
      runRequest(async () => {
        const response = await fetch(url, { method: 'HEAD', credentials: 'omit' });
        if (MISSING_FILE_STATUSES.includes(response.status)) throw new RequestError('not_found');
        return response.ok ? response.headers.get('Content-Type') : null;
      }),
  };
}
