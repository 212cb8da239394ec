import { getBusinessDate, localeSchema } from '@dwira/domain';
import * as v from 'valibot';
import { defineCallable, parseArguments } from '../services/callables.js';
import { loadLedger } from '../services/ledger.js';
import { createPdfResponse } from '../services/pdf/pdfResponse.js';
import { loadActiveResident, loadUnitAndBuilding } from '../services/residentAccess.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

const yearSchema = v.pipe(v.number(), v.integer(), v.minValue(MIN_YEAR), v.maxValue(MAX_YEAR));
const ARGUMENT_SCHEMAS = { year: v.message(yearSchema, 'year_invalid'), locale: localeSchema };

export const getStatementPdf = defineCallable(
  async (request) => {
    const { unitId } = await loadActiveResident(request.auth);
    const { year, locale } = parseArguments(ARGUMENT_SCHEMAS, request.data);
    const [ledger, { unit, building }, { renderStatementPdf }] = await Promise.all([
      loadLedger(unitId),
      loadUnitAndBuilding(unitId),
      import('../services/pdf/statementPdf.js'),
    ]);
    const issueDate = getBusinessDate(Date.now());
    const pdfBytes = await renderStatementPdf({ ledger, year, unit, building, locale, issueDate });
    return createPdfResponse(`statement ${year} ${unit.label}`, pdfBytes);
  },
  // A request holds the unit's whole ledger and every page in memory.
  { memory: '512MiB', concurrency: 1 },
);
