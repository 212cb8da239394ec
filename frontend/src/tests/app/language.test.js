import { screen, waitFor } from '@testing-library/react-native';
import { SETTINGS_KEY } from '../../config/storageKeys';
import { darkColors } from '../../theme/tokens';
import { createResidentAccount, readDocument } from '../support/emulators';
import { tapPush } from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import {
  chooseLanguage,
  findTab,
  launchOnSettings,
  launchSignedIn,
  openTab,
  pressControl,
  signOut,
  submitSignIn,
} from '../support/userActions';

function expectStoredLocale(account, locale) {
  return waitFor(async () =>
    expect((await readDocument(`residents/${account.resident.id}`)).locale).toBe(locale),
  );
}

test.each([
  [['de', 'es'], 'Iniciar sesión'],
  [['de'], 'Connexion'],
])('a device set to %j shows "%s"', async (languageCodes, expectedTitle) => {
  const device = createTestDevice();
  device.localization.setLanguageCodes(languageCodes);

  await device.launch();

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test("the resident's language applies after sign-in", async () => {
  await launchSignedIn(await createResidentAccount({ resident: { locale: 'ru' } }));

  expect(await screen.findByText('Начислений пока нет')).toBeOnTheScreen();
});

test('a language chosen before sign-in is kept and saved to the resident', async () => {
  const account = await createResidentAccount({ resident: { locale: 'ru' } });
  await createTestDevice().launch();
  await chooseLanguage('English');

  await submitSignIn(account);

  expect(await screen.findByText('No charges yet')).toBeOnTheScreen();
  await expectStoredLocale(account, 'en');
});

test('a language chosen offline is saved when the connection returns', async () => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  await device.goOffline();
  await openTab('Settings');
  await chooseLanguage('Español');

  await device.goOnline();

  await expectStoredLocale(account, 'es');
});

test("one resident's choice does not replace the language of the next", async () => {
  const firstAccount = await createResidentAccount({ resident: { locale: 'fr' } });
  const nextAccount = await createResidentAccount({ resident: { locale: 'ru' } });
  const device = createTestDevice();
  await device.launch();
  await chooseLanguage('English');
  await submitSignIn(firstAccount);
  await waitFor(() =>
    expect(device.storage.items.get(SETTINGS_KEY)).toContain(firstAccount.resident.id),
  );
  await signOut();

  await submitSignIn(nextAccount);

  expect(await screen.findByText('Начислений пока нет')).toBeOnTheScreen();
  await expectStoredLocale(nextAccount, 'ru');
});

test('the direction reload returns to Settings after a notification opened another tab', async () => {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  const target = { targetType: 'expense_month', targetId: '2026-03' };
  await tapPush(device, { ...target, residentId: account.resident.id });
  await screen.findByText('March 2026');
  await openTab('Settings');

  await chooseLanguage('العربية');

  await waitFor(() => expect(screen.getByText('المظهر')).toHaveStyle({ writingDirection: 'rtl' }));
  expect(await findTab('الإعدادات')).toBeSelected();
});

test('a direction that fails to apply causes one reload, not a loop', async () => {
  const device = createTestDevice();
  device.layoutDirection.setDirectionLocked(true);
  device.layoutDirection.onReload = null;
  await device.launch();
  await chooseLanguage('العربية');
  await waitFor(() => expect(device.layoutDirection.reloadCount).toBe(1));

  await device.launch();

  expect(await screen.findByText('نسيت كلمة المرور؟')).toBeOnTheScreen();
  expect(device.layoutDirection.reloadCount).toBe(1);
});

test('the dark appearance applies and outlasts a restart', async () => {
  const device = await launchOnSettings(await createResidentAccount());
  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');

  await device.launch();

  expect(await screen.findByText('No charges yet')).toHaveStyle({ color: darkColors.heading });
  expect(device.appearance.colorScheme).toBe('dark');
});
