import { screen, waitFor, within } from '@testing-library/react-native';
import { LOOPBACK_HOST, PORTS } from '../../../../dev/addresses';
import { getDateFromToday, manager } from '../support/emulators';
import { tapPush, waitUntilTokenSaved } from '../support/notificationActions';
import { createAccountWithCharges, launchSignedIn, pressControl } from '../support/userActions';

/** Resolves to the first push that the gateway fake received for `token`. */
function waitUntilPushed(token) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.pushGateway}/pushes?token=${token}`;
  return waitFor(async () => {
    const pushes = await (await globalThis.nodeFetchApi.fetch(url)).json();
    expect(pushes).toHaveLength(1);
    return pushes[0];
  });
}

test('acceptance check 5: the push of a payment opens it, and its charge shows as paid', async () => {
  const account = await createAccountWithCharges([
    { label: 'Monthly charges', amountCents: 120_000, dueDate: getDateFromToday(4) },
  ]);
  const device = await launchSignedIn(account);
  await waitUntilTokenSaved(account, device.push.getToken());

  const payment = await manager.recordPayment({ unitId: account.unit.id, amountCents: 120_000 });
  const push = await waitUntilPushed(device.push.getToken());
  await tapPush(device, push.payload);

  expect(push.title).toBe('Payment recorded');
  expect(await screen.findByRole('heading', { name: 'Payment' })).toBeOnTheScreen();
  expect(await screen.findAllByText(new RegExp(payment.receiptNumber))).not.toHaveLength(0);
  await within(await screen.findByTestId('payment-allocations')).findByText('Monthly charges');
  await pressControl(/Monthly charges/);
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});
