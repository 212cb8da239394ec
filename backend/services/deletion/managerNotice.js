import { emailSchema, parseSnapshot, residentSchema } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { requireSetting } from '../../config/requiredSettings.js';
import { composeDeletionMail } from '../mail/deletionMailText.js';
import { sendMail } from '../mail/smtp.js';
import { loadUnitAndBuilding } from '../residentAccess.js';

/** A `deletionMailSentAt` before the request belongs to an earlier request that was cancelled. */
export function isManagerNoticeDue(residentSnapshot) {
  const requestedAt = residentSnapshot.get('deletionRequestedAt');
  const sentAt = residentSnapshot.get('deletionMailSentAt');
  return Boolean(requestedAt) && (!sentAt || sentAt.toMillis() < requestedAt.toMillis());
}

function getRecipientAddress(building) {
  const result = v.safeParse(emailSchema, building.managerEmail);
  if (result.success) return result.output;
  logger.warn('managerEmail is missing or malformed; the mail goes to OPERATOR_EMAIL', {
    buildingId: building.id,
  });
  return requireSetting('OPERATOR_EMAIL');
}

/** Mails the manager about the current deletion request of `residentReference`, unless done. */
export async function notifyManagerOfDeletion(residentReference) {
  const snapshot = await residentReference.get();
  if (!isManagerNoticeDue(snapshot)) return;
  const resident = parseSnapshot(residentSchema, snapshot);
  const { unit, building } = await loadUnitAndBuilding(resident.unitId);
  await sendMail({
    recipientAddress: getRecipientAddress(building),
    ...composeDeletionMail({ resident, unit, building }),
  });
  await residentReference.update({ deletionMailSentAt: FieldValue.serverTimestamp() });
}
