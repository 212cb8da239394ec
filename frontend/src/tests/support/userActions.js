import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '../../config/storageKeys';
import { buildCharge, createResidentAccount, getDateFromToday, writeDocuments } from './emulators';
import { createTestDevice } from './testDevice';

/** Does not await the press handler, which can be waiting for the answer to a dialog. */
function pressElement(element) {
  return act(async () => {
    fireEvent.press(element);
  });
}

/** Presses the visible control that has `role` and the accessible `name` (a string or a RegExp). */
export async function pressControl(name, role = 'button') {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function pressDialogButton(name) {
  await pressElement(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function findTab(name) {
  return within(await screen.findByTestId('tab-bar')).findByLabelText(name);
}

export async function openTab(name) {
  await pressElement(await findTab(name));
}

/** Fills and submits the English sign-in form. */
export async function submitSignIn({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Opens the language sheet from an English or French screen, and selects `languageName`. */
export async function chooseLanguage(languageName) {
  await pressControl(/Language|Langue/);
  await pressControl(languageName, 'radio');
}

export async function signOut() {
  await openTab('Settings');
  await pressControl('Sign out');
  await pressDialogButton('Sign out');
  await screen.findByLabelText('Email');
}

/** Resolves to the queries of the Dashboard's balance card. */
export async function findBalanceCard() {
  return within(await screen.findByTestId('balance-card'));
}

/** Waits until no skeleton or spinner is on the screen. */
export function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
}

/** Launches the app on `device`, signs `account` in, and resolves to `device` on the Dashboard. */
export async function launchSignedIn(account, device = createTestDevice()) {
  await device.launch();
  await submitSignIn(account);
  await screen.findByTestId('tab-bar');
  await waitUntilLoaded();
  return device;
}

/** Signs `account` in, and resolves to the device on the Settings tab. */
export async function launchOnSettings(account) {
  const device = await launchSignedIn(account);
  await openTab('Settings');
  return device;
}

/** Waits until the stored query cache of `device` contains `text`. Its writes are throttled. */
export function waitUntilCached(device, text) {
  return waitFor(() => expect(device.storage.items.get(QUERY_CACHE_KEY)).toContain(text));
}

/** Creates an account and the `charges` of its unit, each given as overrides of buildCharge. */
export async function createAccountWithCharges(chargeOverrides, accountOverrides) {
  const account = await createResidentAccount(accountOverrides);
  const charges = chargeOverrides.map((overrides) =>
    buildCharge({ unitId: account.unit.id, ...overrides }),
  );
  await writeDocuments({ charges });
  return { ...account, charges };
}

/** Creates an account that owes 1,700.00: 1,200.00 due in 4 days, and 500.00 overdue. */
export function createAccountInArrears(accountOverrides) {
  return createAccountWithCharges(
    [
      { label: 'Monthly charges', amountCents: 120_000, dueDate: getDateFromToday(4) },
      {
        label: 'Elevator works',
        amountCents: 80_000,
        paidCents: 30_000,
        dueDate: getDateFromToday(-40),
      },
    ],
    accountOverrides,
  );
}

/** Asserts that the Dashboard shows the balance of createAccountInArrears. */
export async function expectArrearsBalance() {
  expect((await findBalanceCard()).getByText('1,700.00 MAD')).toBeOnTheScreen();
}
