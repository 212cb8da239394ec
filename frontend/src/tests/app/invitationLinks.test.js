import { screen, waitFor } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import {
  createInvitedAccount,
  INVALID_MESSAGE,
  launchWithLink,
  openLink,
  submitJoinForm,
} from '../support/invitationActions';
import { launchWithLockEnabled, LOCK_TITLE } from '../support/lockActions';
import { createTestDevice } from '../support/testDevice';
import {
  fillField,
  findBalanceCard,
  launchSignedIn,
  pressControl,
  submitSignIn,
} from '../support/userActions';

async function pasteInvitation(text) {
  await createTestDevice().launch();
  await pressControl('I have an invitation');
  await fillField('Invitation link', text);
  await pressControl('Continue');
}

async function openInvitationWhileSignedIn() {
  const device = await launchSignedIn(await createResidentAccount());
  await openLink(device, (await createInvitedAccount()).link);
  await screen.findByText('Switch accounts?');
}

test('a dwira:// link opens the join screen in a running app', async () => {
  const { token } = await createInvitedAccount();
  const device = createTestDevice();
  await device.launch();
  await screen.findByLabelText('Email');

  await openLink(device, `dwira://invite/${token}`);

  expect(await screen.findByText('Résidence Atlas')).toBeOnTheScreen();
});

test('a link pasted with its message and a final full stop opens', async () => {
  const { link } = await createInvitedAccount();

  await pasteInvitation(`Hello Salma,\nhere is your invitation: ${link}.`);

  expect(await screen.findByText('Résidence Atlas')).toBeOnTheScreen();
});

test('pasted text without a link is refused', async () => {
  await pasteInvitation('Hello Salma');

  expect(await screen.findByText('No invitation link was found in this text')).toBeOnTheScreen();
});

test('a truncated link is no longer valid', async () => {
  await launchWithLink('dwira://invite/abc');

  expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
});

test('a link that is not an invitation is ignored', async () => {
  await launchWithLink('dwira://payments');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a closed invitation does not return after a restart', async () => {
  const device = await launchWithLink((await createInvitedAccount()).link);
  await screen.findByText('Résidence Atlas');
  await pressControl('Back');

  await device.launch();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a signed-in resident who declines to switch stays signed in', async () => {
  await openInvitationWhileSignedIn();

  await pressControl('Stay signed in');

  expect(await screen.findByRole('heading', { name: /B12/ })).toBeOnTheScreen();
});

test('a signed-in resident who agrees to switch joins as the invited resident', async () => {
  await openInvitationWhileSignedIn();

  await pressControl('Sign out and continue');
  await submitJoinForm();

  await findBalanceCard();
  expect(screen.getByRole('heading', { name: /C7/ })).toBeOnTheScreen();
});

test('the invitation survives the reload that follows the sign-out of an Arabic resident', async () => {
  const device = createTestDevice();
  await device.launch();
  await submitSignIn(await createResidentAccount({ resident: { locale: 'ar' } }));
  await waitFor(() =>
    expect(screen.getByText('الإعدادات')).toHaveStyle({ writingDirection: 'rtl' }),
  );
  await openLink(device, (await createInvitedAccount()).link);

  await pressControl('تسجيل الخروج والمتابعة');

  await waitFor(() =>
    expect(screen.getByText('New password')).toHaveStyle({ writingDirection: 'ltr' }),
  );
  expect(device.layoutDirection.reloadCount).toBe(2);
});

test('an invitation that launches a locked app shows nothing of its resident', async () => {
  const { account, device } = await launchWithLockEnabled();

  await launchWithLink((await createInvitedAccount()).link, device);

  await screen.findByText('Switch accounts?');
  expect(screen.queryByText(/B12/)).toBeNull();
  expect(screen.queryByText(account.email, { exact: false })).toBeNull();
});

test('closing an invitation over a locked app returns to the lock', async () => {
  const { device } = await launchWithLockEnabled();
  await launchWithLink((await createInvitedAccount()).link, device);

  await pressControl('Stay signed in');

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByTestId('balance-card')).toBeNull();
});
