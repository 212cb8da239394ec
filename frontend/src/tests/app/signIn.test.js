import { screen, waitFor } from '@testing-library/react-native';
import { SIGN_IN_ATTEMPTS_KEY } from '../../config/storageKeys';
import {
  buildResident,
  createResidentAccount,
  deleteDocument,
  updateAuthUser,
  writeDocuments,
} from '../support/emulators';
import { createTestDevice } from '../support/testDevice';
import {
  chooseLanguage,
  fillField,
  findBalanceCard,
  pressControl,
  submitSignIn,
} from '../support/userActions';

const SIGN_IN_REQUEST = /signInWithPassword/;
const WAIT_MESSAGE = /Too many attempts. Try again in \d+ seconds/;

let account;
let device;

beforeEach(async () => {
  account = await createResidentAccount();
  device = createTestDevice();
  await device.launch();
});

async function submitWrongPassword(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    const requestCount = device.http.findRequests(SIGN_IN_REQUEST).length;
    await submitSignIn({ ...account, password: 'wrong-password' });
    await waitFor(() =>
      expect(device.http.findRequests(SIGN_IN_REQUEST)).toHaveLength(requestCount + 1),
    );
    await screen.findByText(/Incorrect email or password|Too many attempts|Needs a connection/);
  }
}

test('an email typed with spaces and capitals signs in', async () => {
  await submitSignIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

  expect((await findBalanceCard()).getByText('Outstanding balance')).toBeOnTheScreen();
});

test('a wrong password shows "Incorrect email or password"', async () => {
  await submitSignIn({ ...account, password: 'wrong-password' });

  expect(await screen.findByText('Incorrect email or password')).toBeOnTheScreen();
});

test('a malformed email is refused without a request', async () => {
  await submitSignIn({ ...account, email: 'salma.example.com' });

  expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(device.http.findRequests(SIGN_IN_REQUEST)).toHaveLength(0);
});

test('network failures show "Needs a connection" and start no wait', async () => {
  await device.goOffline();

  await submitWrongPassword(5);

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('the fourth wrong password starts no wait', async () => {
  await submitWrongPassword(4);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('the fifth wrong password disables the button and shows a countdown', async () => {
  await submitWrongPassword(5);

  expect(await screen.findByText(WAIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

describe('after auth/too-many-requests', () => {
  beforeEach(async () => {
    device.http.replyWith(SIGN_IN_REQUEST, 400, {
      error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' },
    });
    await submitSignIn(account);
    await screen.findByText(WAIT_MESSAGE);
    device.http.removeRules();
  });

  test('the wait outlasts a restart', async () => {
    await device.launch();

    expect(await screen.findByText(WAIT_MESSAGE)).toBeOnTheScreen();
  });

  test('sign-in works again after 60 seconds', async () => {
    device.clock.advanceTime(60_000);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled());

    await submitSignIn(account);

    await findBalanceCard();
    expect(JSON.parse(device.storage.items.get(SIGN_IN_ATTEMPTS_KEY)).blockedAt).toBeNull();
  });
});

test('an account without a resident gets an explanation and keeps no Firebase user', async () => {
  await deleteDocument(`residents/${account.resident.id}`);

  await submitSignIn(account);

  expect(await screen.findByText(/This account is not a resident’s/)).toBeOnTheScreen();
  expect([...device.storage.items.keys()].join()).not.toContain('firebase:authUser');
});

test('an account that two residents share gets an explanation', async () => {
  await writeDocuments({ residents: [buildResident({ authUserId: account.resident.authUserId })] });

  await submitSignIn(account);

  expect(await screen.findByText(/linked to more than one resident/)).toBeOnTheScreen();
});

test('a disabled account gets an explanation', async () => {
  await updateAuthUser(account.resident.authUserId, { disabled: true });

  await submitSignIn(account);

  expect(await screen.findByText(/This account is disabled/)).toBeOnTheScreen();
});

test('the reset mail is requested in the chosen language', async () => {
  await fillField('Email', account.email);
  await chooseLanguage('Nederlands');

  await pressControl('Wachtwoord vergeten?');
  await pressControl('Link versturen');

  expect(await screen.findByText('Controleer uw e-mail')).toBeOnTheScreen();
  expect(device.http.findRequests(/sendOobCode/)[0].headers['X-Firebase-Locale']).toBe('nl');
});

test('a reset for an unknown email gives the same confirmation', async () => {
  await fillField('Email', 'nobody@example.com');

  await pressControl('Forgot password?');
  await pressControl('Send the link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('the privacy link opens the notice in the current language', async () => {
  await pressControl('Privacy notice', 'link');

  expect(device.links.openedUrls).toEqual([expect.stringMatching(/\/privacy\?lang=en$/)]);
});
