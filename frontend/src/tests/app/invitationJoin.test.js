import { screen } from '@testing-library/react-native';
import { manager, readDocument, updateDocument } from '../support/emulators';
import {
  CHOSEN_PASSWORD,
  createInvitedAccount,
  INVALID_MESSAGE,
  launchWithLink,
  submitJoinForm,
} from '../support/invitationActions';
import { findBalanceCard, pressControl, signOut, submitSignIn } from '../support/userActions';
import { createTestDevice } from '../support/testDevice';

async function launchOnJoinForm() {
  const account = await createInvitedAccount();
  const device = await launchWithLink(account.link);
  await screen.findByLabelText('New password');
  return { ...account, device };
}

test('the join screen shows the building, the unit and the email', async () => {
  const { email } = await launchOnJoinForm();

  expect(screen.getByText('Résidence Atlas')).toBeOnTheScreen();
  expect(screen.getByText('C7')).toBeOnTheScreen();
  expect(screen.getByText(email, { exact: false })).toBeOnTheScreen();
});

test.each([
  ['Use at least 8 characters', '1234567', '1234567'],
  ['Use at most 128 characters', 'a'.repeat(129), 'a'.repeat(129)],
  ['The two passwords are different', 'first-password', 'other-password'],
])('the form refuses with "%s"', async (message, password, repeatedPassword) => {
  const { device } = await launchOnJoinForm();

  await submitJoinForm(password, repeatedPassword);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(device.http.findRequests(/acceptInvitation/)).toEqual([]);
});

test('the chosen password signs in afterwards', async () => {
  const { email } = await launchOnJoinForm();
  await submitJoinForm();
  await signOut();

  await submitSignIn({ email, password: CHOSEN_PASSWORD });

  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('a lost response still signs the resident in', async () => {
  const { device } = await launchOnJoinForm();
  device.http.loseResponses(/acceptInvitation/);

  await submitJoinForm();

  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('a retry signs in when the connection was lost after the password was set', async () => {
  const { device } = await launchOnJoinForm();
  device.http.loseResponses(/acceptInvitation/);
  device.http.failRequests(/signInWithPassword/);
  await submitJoinForm();
  await screen.findByText('Needs a connection');
  device.http.removeRules();
  await device.leaveAndReturn();

  await pressControl('Activate my account');

  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('an offline attempt keeps the form and leaves the invitation unused', async () => {
  const { device, token } = await launchOnJoinForm();
  await device.goOffline();

  await submitJoinForm();

  await screen.findByText('Needs a connection');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(CHOSEN_PASSWORD);
  expect((await readDocument(`invitations/${token}`)).usedAt).toBeNull();
});

test('an invitation that another call is accepting says to try again', async () => {
  const { token } = await launchOnJoinForm();
  await updateDocument(`invitations/${token}`, { leaseExpiresAt: new Date(Date.now() + 600_000) });

  await submitJoinForm();

  expect(await screen.findByText(/already being activated/)).toBeOnTheScreen();
});

test('an invitation that expires while its form is open is no longer valid', async () => {
  const { token } = await launchOnJoinForm();
  await updateDocument(`invitations/${token}`, { expiresAt: new Date(0) });

  await submitJoinForm();

  expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
});

test('after joining with the second link, the first is no longer valid', async () => {
  const { link: firstLink, resident } = await createInvitedAccount();
  const secondToken = await manager.createInvitation({ residentId: resident.id });
  await launchWithLink(`dwira://invite/${secondToken}`);
  await submitJoinForm();
  await findBalanceCard();

  await launchWithLink(firstLink);

  expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
});

test('an invitation that failed to load opens on Retry', async () => {
  const device = createTestDevice();
  const restoreRequests = device.http.failRequests(/getInvitation/);
  await launchWithLink((await createInvitedAccount()).link, device);
  await screen.findByText('Needs a connection');
  restoreRequests();

  await pressControl('Retry');

  expect(await screen.findByText('Résidence Atlas')).toBeOnTheScreen();
});
