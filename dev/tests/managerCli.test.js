import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { extractInvitationToken } from '@dwira/domain';
import { expect, test } from 'vitest';
import { findDocuments, loadDocument } from '../manager/documents.js';
import { recordPayment } from '../manager/index.js';
import { buildCharge, buildIncident } from '../testing/documentBuilders.js';
import { createResidentAccount, updateDocument, writeDocuments } from '../testing/emulatorData.js';
import { createClient } from '../testing/functionClient.js';

async function runManager(...commandArguments) {
  const { stdout } = await promisify(execFile)('node', ['dev/manager-cli.js', ...commandArguments]);
  return stdout;
}

test('invite prints a link that the backend accepts for a new resident', async () => {
  const { unit } = await createResidentAccount();
  const email = `${randomUUID()}@example.com`;

  const output = await runManager(
    'invite',
    '--unit',
    unit.id,
    '--name',
    'Omar',
    '--email',
    ` ${email.toUpperCase()}`,
  );

  const token = extractInvitationToken(output);
  const invitation = await createClient().callFunction('getInvitation', { token });
  expect(invitation).toMatchObject({ email, unitLabel: unit.label });
});

test('invite reuses the resident who has the email', async () => {
  const { resident, email } = await createResidentAccount();

  const output = await runManager('invite', '--email', email);

  const invitation = await loadDocument('invitations', extractInvitationToken(output));
  expect(invitation.residentId).toBe(resident.id);
});

test.each([
  ['a seller', { authUserId: null }, 'has no authUserId'],
  ['a resident with deletion pending', { deletionRequestedAt: new Date() }, 'deletionRequestedAt'],
])('invite refuses %s and names the cause', async (_description, fields, expectedCause) => {
  const { resident, email } = await createResidentAccount();
  await updateDocument(`residents/${resident.id}`, fields);

  await expect(runManager('invite', '--email', email)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedCause),
  });
  expect(await findDocuments('invitations', 'residentId', resident.id)).toEqual([]);
});

test('post-charge stores the typed amount in cents and the month of the due date', async () => {
  const { unit } = await createResidentAccount();

  await runManager(
    'post-charge',
    '--unit',
    unit.id,
    '--amount',
    '1 200,50',
    '--due-date',
    '2031-03-15',
  );

  expect(await findDocuments('charges', 'unitId', unit.id)).toMatchObject([
    { amountCents: 120_050, paidCents: 0, period: '2031-03' },
  ]);
});

test('record-payment without an amount pays what remains on the oldest charge', async () => {
  const { unit } = await createResidentAccount();
  const oldest = buildCharge({ unitId: unit.id, dueDate: '2025-12-15', paidCents: 70_000 });
  await writeDocuments({ charges: [oldest, buildCharge({ unitId: unit.id })] });

  await runManager('record-payment', '--unit', unit.id);

  expect(await findDocuments('payments', 'unitId', unit.id)).toMatchObject([
    { amountCents: 50_000 },
  ]);
});

test('reverse-payment without an id reverses the latest payment of the unit', async () => {
  const { unit } = await createResidentAccount();
  await recordPayment({ unitId: unit.id, amountCents: 100 });
  const latestPayment = await recordPayment({ unitId: unit.id, amountCents: 200 });

  const output = await runManager('reverse-payment', '--unit', unit.id);

  expect(output).toContain(`Reversed payment ${latestPayment.id}`);
});

test('add-expense accepts a refund', async () => {
  const { building } = await createResidentAccount();

  await runManager(
    'add-expense',
    '--building',
    building.id,
    '--amount',
    '-450',
    '--date',
    '2026-03-09',
  );

  expect(await findDocuments('expenses', 'buildingId', building.id)).toMatchObject([
    { amountCents: -45_000, month: '2026-03' },
  ]);
});

test('update-incident with only a note keeps the status', async () => {
  const { resident } = await createResidentAccount();
  const incident = buildIncident({ residentId: resident.id, status: 'in_progress' });
  await writeDocuments({ incidents: [incident] });

  await runManager('update-incident', incident.id, '--note', 'Part ordered');

  expect(await loadDocument('incidents', incident.id)).toMatchObject({
    status: 'in_progress',
    managerNote: 'Part ordered',
  });
});

test('announce skips a resident who requested deletion', async () => {
  const { building, resident } = await createResidentAccount();
  await createResidentAccount({ building, resident: { deletionRequestedAt: new Date() } });
  const title = randomUUID();

  await runManager('announce', '--building', building.id, '--title', title);

  expect(await findDocuments('notifications', 'title', title)).toMatchObject([
    { residentId: resident.id },
  ]);
});

test('run-job sends the reminders of the given day', async () => {
  const { unit, resident } = await createResidentAccount();
  const charge = buildCharge({ unitId: unit.id, dueDate: '2044-07-19' });
  await writeDocuments({ charges: [charge] });

  await runManager('run-job', 'sendDueReminders', '--date', charge.dueDate);

  expect(await findDocuments('notifications', 'residentId', resident.id)).toMatchObject([
    { type: 'reminder', targetId: charge.id },
  ]);
});

test('list prints the ids of the charges of a unit', async () => {
  const charge = buildCharge({ unitId: randomUUID() });
  await writeDocuments({ charges: [charge] });

  expect(await runManager('list', 'charges', '--unit', charge.unitId)).toContain(charge.id);
});

test('an ambiguous amount exits with code 1 and names the cause', async () => {
  await expect(runManager('post-charge', '--amount', '1,200')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is ambiguous'),
  });
});
