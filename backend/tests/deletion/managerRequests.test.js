import * as logger from 'firebase-functions/logger';
import { afterEach, expect, test, vi } from 'vitest';
import { eraseResidentData } from '../../functions/eraseResidentData.js';
import { sendDeletionRequestMail } from '../../functions/sendDeletionRequestMail.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import {
  createDeviceToken,
  createResident,
  readTokens,
  writeAndBuildEvent,
} from '../notifications/notificationData.js';
import { startMailServer } from './mailServer.js';

vi.mock('firebase-functions/logger');

connectIsolatedProject();

afterEach(deleteAllDocuments);

/** Writes `deletionRequestedAt` as the manager's console does, and returns the trigger event. */
function setRequestDate(resident, deletionRequestedAt) {
  return writeAndBuildEvent(`residents/${resident.id}`, { deletionRequestedAt });
}

test('a request set by the manager deletes the device tokens, also in an SMTP outage', async () => {
  await (await startMailServer()).close();
  const resident = await createResident();
  await createDeviceToken(resident);
  const event = await setRequestDate(resident, new Date());

  await expect(sendDeletionRequestMail.run(event)).rejects.toThrow('SMTP delivery failed');

  expect(await readTokens(resident)).toEqual([]);
});

test('a late event of a cancelled request keeps the device tokens', async () => {
  const resident = await createResident();
  const event = await setRequestDate(resident, new Date());
  await setRequestDate(resident, null);
  const { token } = await createDeviceToken(resident);

  await sendDeletionRequestMail.run(event);

  expect(await readTokens(resident)).toEqual([token]);
});

test.each(['2027-01-04', 1_799_000_000_000, true, false])(
  'a deletionRequestedAt of %j is logged, without a retry',
  async (value) => {
    const resident = await createResident();

    await sendDeletionRequestMail.run(await setRequestDate(resident, value));

    expect(logger.error).toHaveBeenCalledWith('deletionRequestedAt must be a Firestore Timestamp', {
      residentId: resident.id,
    });
  },
);

test('a corrected deletionRequestedAt sends the mail', async () => {
  const { mails } = await startMailServer();
  const resident = await createResident({ deletionRequestedAt: '2027-01-04' });

  await sendDeletionRequestMail.run(await setRequestDate(resident, new Date()));

  expect(mails).toHaveLength(1);
});

test('a deletionMailSentAt that is not a Timestamp does not stop the daily job', async () => {
  const { mails } = await startMailServer();
  await createResident({ deletionRequestedAt: new Date(), deletionMailSentAt: '2027-01-04' });

  await eraseResidentData.run({ scheduleTime: new Date().toISOString() });

  expect(mails).toHaveLength(1);
});
