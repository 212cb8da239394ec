import { expect, onTestFinished, test, vi } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { createResidentAccount } from '../../../dev/testing/emulatorData.js';
import { eraseResidentData } from '../../functions/eraseResidentData.js';
import { requestDataDeletion } from '../../functions/requestDataDeletion.js';
import { sendDeletionRequestMail } from '../../functions/sendDeletionRequestMail.js';
import { OPERATOR_EMAIL, startMailServer } from './mailServer.js';

const { firestore } = connectAdmin('demo-deletion-mail');

/** Calls requestDataDeletion for a new resident, and returns the trigger event that it causes. */
async function requestDeletion(overrides) {
  const { resident } = await createResidentAccount(overrides);
  const reference = firestore.doc(`residents/${resident.id}`);
  onTestFinished(() => reference.delete());
  const before = await reference.get();
  const auth = { uid: resident.authUserId, token: { residentId: resident.id } };
  await requestDataDeletion.run({ auth });
  return { data: { before, after: await reference.get() } };
}

function runDailyJob() {
  return eraseResidentData.run({ scheduleTime: new Date().toISOString() });
}

test('the mail gives the erasure date in French and in English', async () => {
  const { mails } = await startMailServer();
  const event = await requestDeletion();
  await event.data.after.ref.update({ deletionRequestedAt: new Date('2026-12-05T23:30:00Z') });

  await sendDeletionRequestMail.run(event);

  expect(mails[0].text).toMatch(/À partir du 4 janvier 2027.*From 4 January 2027/s);
});

test('a repeated event sends no second mail', async () => {
  const { mails } = await startMailServer();
  const event = await requestDeletion();
  await sendDeletionRequestMail.run(event);

  await sendDeletionRequestMail.run(event);

  expect(mails).toHaveLength(1);
});

test('a request cancelled before the event arrives sends no mail', async () => {
  const { mails } = await startMailServer();
  const event = await requestDeletion();
  await event.data.after.ref.update({ deletionRequestedAt: null });

  await sendDeletionRequestMail.run(event);

  expect(mails).toEqual([]);
});

test.each([
  ['a retried event', (event) => sendDeletionRequestMail.run(event)],
  ['the daily job', runDailyJob],
])('after an SMTP outage, %s sends the mail', async (_description, retryDelivery) => {
  await (await startMailServer()).close();
  const event = await requestDeletion();
  await expect(sendDeletionRequestMail.run(event)).rejects.toThrow('SMTP delivery failed');
  const { mails } = await startMailServer();

  await retryDelivery(event);

  expect(mails).toHaveLength(1);
});

test("the error of a refused mail omits the server's reply", async () => {
  await startMailServer({
    onMail: (mail) => {
      throw new Error(`mailbox ${mail.to} is full`);
    },
  });
  const event = await requestDeletion();

  await expect(sendDeletionRequestMail.run(event)).rejects.toThrow(
    /^SMTP delivery failed: code=EMESSAGE command=DATA responseCode=450$/,
  );
});

// 127.0.0.2 is local on Linux, but is not one of the hosts that are exempt from TLS.
test.runIf(process.platform === 'linux').each(['', '?requireTLS=false&ignoreTLS=true'])(
  'a remote server without TLS receives no mail, with the URL query "%s"',
  async (query) => {
    const { mails } = await startMailServer({ host: '127.0.0.2' });
    vi.stubEnv('SMTP_URL', process.env.SMTP_URL + query);
    const event = await requestDeletion();

    await expect(sendDeletionRequestMail.run(event)).rejects.toThrow('code=ETLS');

    expect(mails).toEqual([]);
  },
);

test.each([null, 'first@example.com, second@example.com'])(
  'the operator receives the mail when managerEmail is %s',
  async (managerEmail) => {
    const { mails } = await startMailServer();
    const event = await requestDeletion({ building: { managerEmail } });

    await sendDeletionRequestMail.run(event);

    expect(mails).toMatchObject([{ to: [OPERATOR_EMAIL] }]);
  },
);

test('markup and line breaks in a name stay plain text on one line', async () => {
  const { mails } = await startMailServer();
  const name = '<b>سلمى</b>\r\nBcc: other@example.com';
  const event = await requestDeletion({
    resident: { fullName: name },
    building: { name, managerEmail: 'manager@example.com' },
  });

  await sendDeletionRequestMail.run(event);

  expect(mails).toMatchObject([
    {
      to: ['manager@example.com'],
      html: null,
      subject: expect.stringContaining('<b>سلمى</b> Bcc: other@example.com, B12'),
      text: expect.stringContaining('Resident: <b>سلمى</b> Bcc: other@example.com\n'),
    },
  ]);
});

test('an oversized name is truncated', async () => {
  const { mails } = await startMailServer();
  const event = await requestDeletion({ resident: { fullName: 'a'.repeat(50_000) } });

  await sendDeletionRequestMail.run(event);

  expect(mails[0].text).toContain(`Resident: ${'a'.repeat(120)}…\n`);
});
