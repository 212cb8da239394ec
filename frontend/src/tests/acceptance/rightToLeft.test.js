import { screen, waitFor } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import { chooseLanguage, findTab, launchOnSettings } from '../support/userActions';

test('acceptance check 11: Arabic gives a right-to-left layout and Arabic labels', async () => {
  const device = await launchOnSettings(await createResidentAccount());

  await chooseLanguage('العربية');

  await waitFor(() => expect(screen.getByText('المظهر')).toHaveStyle({ writingDirection: 'rtl' }));
  expect(device.layoutDirection.isRightToLeft()).toBe(true);
  expect(device.layoutDirection.reloadCount).toBe(1);
  expect(await findTab('الإعدادات')).toBeSelected();
});
