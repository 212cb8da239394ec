import { screen, waitFor } from '@testing-library/react-native';
import { buildCharge, createResidentAccount, writeDocuments } from '../support/emulators';
import {
  addInboxItems,
  createAccountWithInbox,
  createPushPayload,
  MARK_READ_REQUEST,
  tapPush,
  waitUntilRead,
} from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import {
  findBalanceCard,
  launchOnSettings,
  launchSignedIn,
  pressControl,
  submitSignIn,
  waitUntilCached,
} from '../support/userActions';

/** Posts a charge and its reminder, and resolves to the inbox item. */
async function postReminder(account) {
  const charge = buildCharge({ unitId: account.unit.id, label: 'Roof works' });
  await writeDocuments({ charges: [charge] });
  const [item] = await addInboxItems(account, [
    { type: 'reminder', targetType: 'charge', targetId: charge.id },
  ]);
  return item;
}

const findChargeDetail = () => screen.findByText('Amount paid');

test('a tap opens a target that is newer than the cache, and marks the item read', async () => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  const item = await postReminder(account);

  await tapPush(device, createPushPayload(item));

  expect(await findChargeDetail()).toBeOnTheScreen();
  await waitUntilRead(item);
});

test('a tap with the app closed opens its target, with a Back button', async () => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  await waitUntilCached(device, 'hasMalformedCharge');
  await device.stop();
  await tapPush(device, createPushPayload(await postReminder(account)));

  await device.launch();

  await findChargeDetail();
  await pressControl('Back');
  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('a tap while signed out opens its target after sign-in', async () => {
  const account = await createResidentAccount();
  const device = createTestDevice();
  await device.launch();
  await tapPush(device, createPushPayload(await postReminder(account)));

  await submitSignIn(account);

  expect(await findChargeDetail()).toBeOnTheScreen();
});

test('an old tap is not replayed when the app resumes or restarts', async () => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  const item = await postReminder(account);
  await tapPush(device, createPushPayload(item));
  await waitUntilRead(item);
  await pressControl('Back');

  await device.leaveAndReturn();
  await device.launch();

  await findBalanceCard();
  expect(device.http.findRequests(MARK_READ_REQUEST)).toHaveLength(1);
});

test("a tap on another resident's push is ignored", async () => {
  const otherItem = await postReminder(await createResidentAccount());
  const device = await launchSignedIn(await createResidentAccount());

  await tapPush(device, createPushPayload(otherItem));

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test.each([
  ['an unknown target', { targetType: 'meeting', targetId: 'm1' }],
  ['a malformed target id', { targetType: 'incident', targetId: 'a/b' }],
])('a push with %s opens the text of its notification', async (_, target) => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  const [item] = await addInboxItems(account, [{ ...target, body: 'Room 2, at 10:00' }]);

  await tapPush(device, createPushPayload(item));

  expect(await screen.findByText('Room 2, at 10:00')).toBeOnTheScreen();
});

test('a push with a deleted target shows "Not found"', async () => {
  const account = await createAccountWithInbox([{ targetType: 'charge', targetId: 'deleted' }]);
  const device = await launchSignedIn(account);

  await tapPush(device, createPushPayload(account.items[0]));

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a push whose notification was deleted shows "Not found"', async () => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);

  await tapPush(device, { notificationId: 'deleted', residentId: account.resident.id });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a tap closes the sheet that is open on the previous screen', async () => {
  const account = await createResidentAccount();
  const device = await launchOnSettings(account);
  await pressControl(/Language/);

  await tapPush(device, { residentId: account.resident.id });

  await waitFor(() =>
    expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull(),
  );
});
