import { FUNCTIONS_REGION } from '@dwira/domain';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { getAdminFirestore } from '../services/admin.js';
import { initializeReadAt } from '../services/notifications/inbox.js';
import { pushInboxItem } from '../services/push/inboxItemPush.js';
import { pushGatewayToken } from '../services/push/pushGateway.js';

export const sendPushNotification = onDocumentCreated(
  {
    region: FUNCTIONS_REGION,
    document: 'notifications/{notificationId}',
    retry: true,
    secrets: [pushGatewayToken],
  },
  async ({ params }) => {
    // A retry can come hours after the event, so the current document replaces the event's copy.
    const snapshot = await getAdminFirestore().doc(`notifications/${params.notificationId}`).get();
    if (!snapshot.exists) return;
    await initializeReadAt(snapshot);
    await pushInboxItem(snapshot);
  },
);
