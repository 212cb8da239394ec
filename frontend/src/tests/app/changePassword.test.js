import { screen } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import {
  fillField,
  launchOnSettings,
  openTab,
  pressControl,
  signOut,
  submitSignIn,
} from '../support/userActions';

const NEW_PASSWORD = 'another-password';
const SUCCESS_MESSAGE = 'Your password has been changed';

async function launchOnForm() {
  const account = await createResidentAccount();
  const device = await launchOnSettings(account);
  await pressControl('Change password');
  return { account, device };
}

async function submitPasswords(currentPassword, repeatedPassword = NEW_PASSWORD) {
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await fillField('Confirm the password', repeatedPassword);
  await pressControl('Save the password');
}

test('the new password signs in', async () => {
  const { account } = await launchOnForm();

  await submitPasswords(account.password);

  await screen.findByText(SUCCESS_MESSAGE);
  await signOut();
  await submitSignIn({ email: account.email, password: NEW_PASSWORD });
  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('this device stays signed in after a restart', async () => {
  const { account, device } = await launchOnForm();
  await submitPasswords(account.password);
  await screen.findByText(SUCCESS_MESSAGE);

  await device.launch();

  await openTab('Settings');
  await pressControl('Change password');
  await submitPasswords(NEW_PASSWORD);
  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test('a wrong current password is refused beside its field', async () => {
  const { device } = await launchOnForm();

  await submitPasswords('wrong-password');

  expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
  expect(device.http.findRequests(/accounts:update/)).toEqual([]);
});

test('two different passwords are refused', async () => {
  const { account } = await launchOnForm();

  await submitPasswords(account.password, 'mistyped-password');

  expect(await screen.findByText('The two passwords are different')).toBeOnTheScreen();
});

test('a lost response is reported as the success that it was', async () => {
  const { account, device } = await launchOnForm();
  device.http.loseResponses(/accounts:update/);

  await submitPasswords(account.password);

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test('an update that never arrived needs a connection and keeps the form', async () => {
  const { account, device } = await launchOnForm();
  device.http.failRequests(/accounts:update/);

  await submitPasswords(account.password);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});
