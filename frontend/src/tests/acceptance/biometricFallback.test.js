import { screen } from '@testing-library/react-native';
import { answerPrompt, launchWithLockEnabled, PASSWORD_NOTICE } from '../support/lockActions';

test('acceptance check 12: three failed prompts lead to the password', async () => {
  const { device } = await launchWithLockEnabled();
  await device.launch();

  await answerPrompt(device, 'failed');
  await answerPrompt(device, 'failed');
  await answerPrompt(device, 'failed');

  expect(await screen.findByText(PASSWORD_NOTICE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
