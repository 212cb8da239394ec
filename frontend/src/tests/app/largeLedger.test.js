import { screen } from '@testing-library/react-native';
import { createAccountWithLedger, CURRENT_YEAR } from '../support/ledgerActions';
import { createTestDevice } from '../support/testDevice';
import { launchSignedIn, openTab, pressControl } from '../support/userActions';

const MAX_INITIAL_ROW_COUNT = 25;

/**
 * Repeats the only document of each `collectionId` response `documentCount` times. Writing 1,200
 * payments would queue as many triggers in the emulator and delay the other suites.
 */
function repeatDocument(device, collectionId, documentCount) {
  device.http.intercept(new RegExp(`"collectionId":"${collectionId}"`), async (send) => {
    const [{ document, readTime }] = await (await send()).json();
    const results = Array.from({ length: documentCount }, (_, index) => ({
      document: { ...document, name: `${document.name}-${index}` },
      readTime,
    }));
    return Response.json(results);
  });
}

async function launchWithLargeLedger() {
  const date = `${CURRENT_YEAR}-01-01`;
  const account = await createAccountWithLedger({
    charges: [{ dueDate: date, amountCents: 100, paidCents: 100 }],
    payments: [{ date, amountCents: 300 }],
  });
  const device = createTestDevice();
  repeatDocument(device, 'charges', 3_600);
  repeatDocument(device, 'payments', 1_200);
  await launchSignedIn(account, device);
}

test('a history of 1,200 payments renders only the initial window of rows', async () => {
  await launchWithLargeLedger();

  await openTab('Payments');

  expect(screen.getByLabelText(/Total paid in/)).toHaveTextContent('3,600.00 MAD');
  expect(screen.getAllByTestId('payment-row').length).toBeLessThan(MAX_INITIAL_ROW_COUNT);
});

test('a statement of 3,600 charges renders only the initial window of rows', async () => {
  await launchWithLargeLedger();

  await pressControl('Statement');

  expect(screen.getByTestId('year-totals')).toHaveTextContent(/3,600\.00 MAD.*3,600\.00 MAD/);
  expect(screen.getAllByTestId('statement-entry').length).toBeLessThan(MAX_INITIAL_ROW_COUNT);
});
