import { screen, waitFor } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import { findTab, launchSignedIn, openTab, pressControl } from '../support/userActions';

test('acceptance check 11: Arabic gives a right-to-left layout and Arabic labels', async () => {
  const device = await launchSignedIn(await createResidentAccount());
  await openTab('Settings');

  await pressControl(/Language/);
  await pressControl('العربية', 'radio');

  await waitFor(() => expect(screen.getByText('المظهر')).toHaveStyle({ writingDirection: 'rtl' }));
  expect(device.layoutDirection.isRightToLeft()).toBe(true);
  expect(device.layoutDirection.reloadCount).toBe(1);
  expect(await findTab('الإعدادات')).toBeSelected();
});
