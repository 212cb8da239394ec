import { getBusinessDate, localeSchema, documentIdSchema } from '@dwira/domain';
import * as v from 'valibot';
import { defineCallable, parseArguments } from '../services/callables.js';
import { loadReceipt } from '../services/ledger.js';
import { createPdfResponse } from '../services/pdf/pdfResponse.js';
import { loadActiveResident, loadUnitAndBuilding } from '../services/residentAccess.js';

const ARGUMENT_SCHEMAS = {
  paymentId: v.message(documentIdSchema, 'payment_id_invalid'),
  locale: localeSchema,
};

export const getReceiptPdf = defineCallable(
  async (request) => {
    const { unitId } = await loadActiveResident(request.auth);
    const { paymentId, locale } = parseArguments(ARGUMENT_SCHEMAS, request.data);
    const [receipt, { unit, building }, { renderReceiptPdf }] = await Promise.all([
      loadReceipt(paymentId, unitId),
      loadUnitAndBuilding(unitId),
      import('../services/pdf/receiptPdf.js'),
    ]);
    const issueDate = getBusinessDate(Date.now());
    const pdfBytes = await renderReceiptPdf({ ...receipt, unit, building, locale, issueDate });
    return createPdfResponse(`receipt ${receipt.payment.receiptNumber}`, pdfBytes);
  },
  // The default concurrency of 80 would exceed the memory.
  { memory: '512MiB', concurrency: 4 },
);
