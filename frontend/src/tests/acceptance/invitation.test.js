import { screen } from '@testing-library/react-native';
import { readDocument } from '../support/emulators';
import {
  createInvitedAccount,
  INVALID_MESSAGE,
  launchWithLink,
  openLink,
  submitJoinForm,
} from '../support/invitationActions';
import { findBalanceCard } from '../support/userActions';

test('acceptance check 1: joining shows the right unit and marks the invitation used', async () => {
  const { link, token } = await createInvitedAccount();
  await launchWithLink(link);

  await submitJoinForm();

  await findBalanceCard();
  expect(screen.getByRole('heading', { name: /C7/ })).toBeOnTheScreen();
  expect((await readDocument(`invitations/${token}`)).usedAt).not.toBeNull();
});

test('acceptance check 2: a used invitation is no longer valid', async () => {
  const { link } = await createInvitedAccount();
  const device = await launchWithLink(link);
  await submitJoinForm();
  await findBalanceCard();

  await openLink(device, link);

  expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
});
