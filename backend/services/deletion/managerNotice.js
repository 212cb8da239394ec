import { emailSchema, parseSnapshot, residentSchema } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { requireSetting } from '../../config/requiredSettings.js';
import { composeDeletionMail, composeOperatorMail } from '../mail/deletionMailText.js';
import { sendMail } from '../mail/smtp.js';
import { findUnitAndBuilding } from '../residentAccess.js';
import { isStepPending } from './requestTimes.js';

const MIN_PERMANENT_SMTP_CODE = 500;

/** Omits `unitId`, so that the request of a resident with a malformed one is still reported. */
const requesterSchema = v.pick(residentSchema, ['id', 'fullName', 'deletionRequestedAt']);

export function isManagerNoticeDue(residentSnapshot) {
  return isStepPending(residentSnapshot, 'deletionMailSentAt');
}

/** Returns false when `managerEmail` is invalid or permanently refused. Throws on other failures. */
async function sendManagerMail(managerEmail, mail) {
  const address = v.safeParse(emailSchema, managerEmail);
  if (!address.success) return false;
  try {
    await sendMail({ recipientAddress: address.output, ...mail });
    return true;
  } catch (error) {
    if (error.responseCode >= MIN_PERMANENT_SMTP_CODE) return false;
    throw error;
  }
}

/**
 * Mails the manager about the current deletion request of `residentReference`, unless done. The
 * mail goes to OPERATOR_EMAIL when no retry could reach the manager.
 */
export async function notifyManagerOfDeletion(residentReference) {
  const snapshot = await residentReference.get();
  if (!isManagerNoticeDue(snapshot)) return;
  const resident = parseSnapshot(requesterSchema, snapshot);
  const { unit, building } = await findUnitAndBuilding(snapshot.get('unitId'));
  const mail = composeDeletionMail({ resident, unit, building });
  const isSent = await sendManagerMail(building?.managerEmail, mail);
  if (!isSent) {
    logger.warn('managerEmail is missing, malformed or refused; the mail goes to OPERATOR_EMAIL', {
      residentId: resident.id,
      buildingId: building?.id,
    });
    await sendMail({
      recipientAddress: requireSetting('OPERATOR_EMAIL'),
      ...composeOperatorMail(mail),
    });
  }
  await residentReference.update({ deletionMailSentAt: FieldValue.serverTimestamp() });
}
