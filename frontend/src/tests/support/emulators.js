import { addDaysToDate, getBusinessDate } from '@dwira/domain';

// These run outside the Jest sandbox: see EmulatorEnvironment.
export const {
  createResidentAccount,
  deleteDocument,
  readDocument,
  updateAuthUser,
  updateDocument,
  writeDocuments,
} = globalThis.loadDevModule('testing/emulatorData.js');

export const { findDocuments } = globalThis.loadDevModule('manager/documents.js');
export const manager = globalThis.loadDevModule('manager/index.js');

export * from '../../../../dev/testing/documentBuilders';

/** Returns the business date `dayCount` days from today. */
export function getDateFromToday(dayCount) {
  return addDaysToDate(getBusinessDate(Date.now()), dayCount);
}
