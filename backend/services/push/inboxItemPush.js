import { deviceTokenSchema, notificationSchema, parseSnapshots } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { loadRecipient } from '../notifications/recipients.js';
import { parseValidDocument } from '../notifications/validDocuments.js';
import { ignoreChangedDocument } from '../notifications/writeErrors.js';
import { deleteDeviceTokens, findDeviceTokens } from './deviceTokens.js';
import { buildPushContent, isPushEnabled } from './pushContent.js';
import { isPushGatewayConfigured, sendPush } from './pushGateway.js';

/** Pushes the inbox item of `snapshot` to its resident's phones, unless it is read or pushed. */
export async function pushInboxItem(snapshot) {
  const notification = parseValidDocument(notificationSchema, snapshot);
  if (!notification || notification.readAt || snapshot.get('pushSentAt')) return;
  if (!isPushGatewayConfigured()) {
    logger.info('Push is off: PUSH_GATEWAY_URL is not set');
    return;
  }
  const resident = await loadRecipient(notification.residentId);
  if (!resident || !isPushEnabled(notification, resident)) return;
  const tokenSnapshots = await findDeviceTokens('residentId', resident.id);
  // The id of a token document can contain the token, so a malformed one is not logged.
  const { documents: devices } = parseSnapshots(deviceTokenSchema, tokenSnapshots);
  if (devices.length === 0) return;

  const deadTokens = await sendPush(devices, buildPushContent(notification, resident));
  await ignoreChangedDocument(snapshot.ref.update({ pushSentAt: FieldValue.serverTimestamp() }));
  await deleteDeviceTokens(
    tokenSnapshots.filter((tokenSnapshot) => deadTokens.includes(tokenSnapshot.get('token'))),
  );
}
