import { act } from '@testing-library/react-native';
import { createResidentAccount, manager } from './emulators';
import { createTestDevice } from './testDevice';
import { fillField, pressControl } from './userActions';

export const CHOSEN_PASSWORD = 'chosen-password';
export const INVALID_MESSAGE = 'Invitation no longer valid; ask your manager for a new one';

/** Creates an account for unit C7, with the `token` and the `link` of its invitation. */
export async function createInvitedAccount() {
  const account = await createResidentAccount({
    building: { name: 'Résidence Atlas' },
    unit: { label: 'C7' },
  });
  const token = await manager.createInvitation({ residentId: account.resident.id });
  return { ...account, token, link: `https://app.example.com/invite/${token}` };
}

export async function launchWithLink(link, device = createTestDevice()) {
  device.links.setInitialUrl(link);
  await device.launch();
  return device;
}

export function openLink(device, link) {
  return act(async () => device.links.emitUrl(link));
}

export async function submitJoinForm(password = CHOSEN_PASSWORD, repeatedPassword = password) {
  await fillField('New password', password);
  await fillField('Confirm the password', repeatedPassword);
  await pressControl('Activate my account');
}
