import { screen, waitFor } from '@testing-library/react-native';
import { createResidentAccount, readDocument } from '../support/emulators';
import { launchOnSettings, pressControl } from '../support/userActions';

const SAVE_REQUEST = /:commit.*"notify/;

async function launchWithToggles() {
  const account = await createResidentAccount();
  const device = await launchOnSettings(account);
  return { account, device };
}

test.each([
  ['Due date reminders', 'notifyReminders'],
  ['Payment confirmations', 'notifyPayments'],
  ['Incident updates', 'notifyIncidents'],
])('the toggle "%s" saves %s', async (name, flagName) => {
  const { account } = await launchWithToggles();

  await pressControl(name, 'switch');

  await waitFor(async () =>
    expect((await readDocument(`residents/${account.resident.id}`))[flagName]).toBe(false),
  );
  expect(await screen.findByRole('switch', { name, busy: false })).not.toBeChecked();
});

test('a toggle moves before the server responds', async () => {
  const { device } = await launchWithToggles();
  device.http.stallRequests(SAVE_REQUEST);

  await pressControl('Incident updates', 'switch');

  const toggle = await screen.findByRole('switch', { name: 'Incident updates', busy: true });
  expect(toggle).not.toBeChecked();
});

test('a failed save reverts the toggle and says why', async () => {
  const { device } = await launchWithToggles();
  device.http.failRequests(SAVE_REQUEST);

  await pressControl('Incident updates', 'switch');

  expect(await screen.findByText('Not saved: Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Incident updates' })).toBeChecked();
});
