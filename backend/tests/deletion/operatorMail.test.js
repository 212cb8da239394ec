import { afterEach, expect, test } from 'vitest';
import { eraseResidentData } from '../../functions/eraseResidentData.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import { createResident } from '../notifications/notificationData.js';
import { OPERATOR_EMAIL, startMailServer } from './mailServer.js';

const firestore = connectIsolatedProject();

afterEach(deleteAllDocuments);

function createRequestingResident(overrides) {
  return createResident({ deletionRequestedAt: new Date(), ...overrides });
}

function runDailyJob() {
  return eraseResidentData.run({ scheduleTime: new Date().toISOString() });
}

/** Returns the mails of a server that answers `responseCode` for all but `acceptedAddresses`. */
async function startRefusingServer(responseCode, acceptedAddresses = [OPERATOR_EMAIL]) {
  const mails = [];
  await startMailServer({
    onMail: (mail) => {
      if (!acceptedAddresses.includes(mail.to[0])) {
        throw Object.assign(new Error('mailbox is unavailable'), { responseCode });
      }
      mails.push(mail);
    },
  });
  return mails;
}

test.each(['units', 'buildings'])(
  'the operator receives the mail when the document in %s is missing',
  async (collectionName) => {
    const { mails } = await startMailServer();
    const resident = await createRequestingResident();
    await firestore.recursiveDelete(firestore.collection(collectionName));

    await runDailyJob();

    expect(mails).toMatchObject([
      { to: [OPERATOR_EMAIL], text: expect.stringContaining(`ID: ${resident.id}`) },
    ]);
  },
);

test.each([null, 'B/12'])('the operator receives the mail when unitId is %j', async (unitId) => {
  const { mails } = await startMailServer();
  await createRequestingResident({ unitId });

  await runDailyJob();

  expect(mails).toMatchObject([{ to: [OPERATOR_EMAIL] }]);
});

test('after a permanent refusal of managerEmail, the operator is asked to inform the manager', async () => {
  const mails = await startRefusingServer(550);
  await createRequestingResident();

  await runDailyJob();

  expect(mails).toMatchObject([
    { to: [OPERATOR_EMAIL], text: expect.stringContaining('Please forward it') },
  ]);
});

test('the next run does not repeat the mail to the operator', async () => {
  const mails = await startRefusingServer(550);
  await createRequestingResident();
  await runDailyJob();

  await runDailyJob();

  expect(mails).toHaveLength(1);
});

test('a temporary refusal of managerEmail is retried, not sent to the operator', async () => {
  const mails = await startRefusingServer(450);
  await createRequestingResident();

  await expect(runDailyJob()).rejects.toThrow('failedMailCount=1');

  expect(mails).toEqual([]);
});

test('a refusal of both addresses fails the job', async () => {
  await startRefusingServer(550, []);
  await createRequestingResident();

  await expect(runDailyJob()).rejects.toThrow('failedMailCount=1');
});
