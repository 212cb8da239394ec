import { compareDates, FUNCTIONS_REGION } from '@dwira/domain';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { deleteDeviceTokens, findDeviceTokens } from '../services/push/deviceTokens.js';

export const deleteDuplicateDeviceTokens = onDocumentWritten(
  { region: FUNCTIONS_REGION, document: 'deviceTokens/{deviceTokenId}', retry: true },
  async ({ data: { after } }) => {
    const token = after.get('token');
    if (!token) return;
    // Events arrive in any order, so the latest write is kept, whichever one caused this event.
    const snapshots = await findDeviceTokens('token', token);
    snapshots.sort((first, second) =>
      compareDates(first.updateTime.valueOf(), second.updateTime.valueOf()),
    );
    await deleteDeviceTokens(snapshots.slice(0, -1));
  },
);
