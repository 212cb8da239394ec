import { FUNCTIONS_REGION } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { deleteExpiredOrphanPhotos } from '../services/photos/orphanPhotos.js';

export const deleteOrphanPhotos = onSchedule(
  { region: FUNCTIONS_REGION, schedule: '0 3 * * *', timeZone: 'UTC', timeoutSeconds: 1800 },
  async (event) => {
    const deletedCount = await deleteExpiredOrphanPhotos(new Date(event.scheduleTime));
    logger.info('Deleted orphan photos', { deletedCount });
  },
);
