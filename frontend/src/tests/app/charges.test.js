import { screen } from '@testing-library/react-native';
import { deleteDocument, getDateFromToday, manager, updateDocument } from '../support/emulators';
import {
  createAccountInArrears,
  createAccountWithCharges,
  launchSignedIn,
  pressControl,
  pressText,
} from '../support/userActions';

describe('All charges', () => {
  const getListedLabels = () =>
    screen.getAllByText(/^(Open|Settled|Withdrawn) fee$/).map((text) => text.props.children);

  beforeEach(async () => {
    await launchSignedIn(
      await createAccountWithCharges([
        { label: 'Settled fee', paidCents: 120_000, dueDate: getDateFromToday(-60) },
        { label: 'Open fee', dueDate: getDateFromToday(90) },
        { label: 'Withdrawn fee', status: 'cancelled', dueDate: getDateFromToday(-400) },
      ]),
    );
    await pressControl('All charges');
  });

  test('lists every charge, newest first', () => {
    expect(getListedLabels()).toEqual(['Open fee', 'Settled fee', 'Withdrawn fee']);
  });

  test.each([
    ['Unpaid', 'Open fee'],
    ['Paid', 'Settled fee'],
  ])('the %s filter lists only "%s"', async (filterLabel, expectedLabel) => {
    await pressControl(filterLabel, 'radio');

    expect(getListedLabels()).toEqual([expectedLabel]);
  });
});

describe('Charge detail', () => {
  test('shows the amount, the amount paid and what remains', async () => {
    await launchSignedIn(await createAccountInArrears());

    await pressText('Elevator works');

    expect(screen.root).toHaveTextContent(
      /Amount800\.00 MADAmount paid300\.00 MADRemaining500\.00 MAD/,
    );
  });

  test('lists a linked payment with the part allocated to the charge', async () => {
    const account = await createAccountInArrears();
    await manager.recordPayment({ unitId: account.unit.id, amountCents: 70_000, method: 'cash' });
    await launchSignedIn(account);

    await pressText('Monthly charges');

    expect(await screen.findByRole('button', { name: /Cash/ })).toHaveTextContent(/h200\.00 MAD/);
  });

  test('offline, only the linked payments need a connection', async () => {
    const device = await launchSignedIn(await createAccountInArrears());
    await device.goOffline();

    await pressText('Elevator works');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('Amount paid')).toBeOnTheScreen();
  });

  test('a charge that becomes malformed says so and shows no amount', async () => {
    const account = await createAccountInArrears();
    const device = await launchSignedIn(account);
    await pressText('Elevator works');
    await updateDocument(`charges/${account.charges[1].id}`, { amountCents: '1200' });

    await device.leaveAndReturn();

    expect(await screen.findByText('This record contains an error')).toBeOnTheScreen();
    expect(screen.queryByText('Amount paid')).toBeNull();
  });

  test('a charge that the manager deletes shows "Not found" and keeps the session', async () => {
    const account = await createAccountInArrears();
    const device = await launchSignedIn(account);
    await pressText('Elevator works');
    await deleteDocument(`charges/${account.charges[1].id}`);

    await device.leaveAndReturn();

    expect(await screen.findByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});
