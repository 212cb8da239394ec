import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildExpense,
  buildIncident,
  buildNotification,
  getDateFromToday,
  manager,
  writeDocuments,
} from '../support/emulators';
import { createTestDevice } from '../support/testDevice';
import {
  createAccountInArrears,
  launchSignedIn,
  openTab,
  pressControl,
  pressText,
  submitSignIn,
  waitUntilLoaded,
} from '../support/userActions';

const CONTROL_ROLE = /^(button|checkbox|link|radio|switch|tab|imagebutton)$/;
const BANK_ACCOUNT = { beneficiaryName: 'Syndicat', ribNumber: '007780000123456789012345' };

/** Returns the visible pressables and inputs that a screen reader could not identify. */
function findUnidentifiedControls() {
  const namedControls = new Set(screen.queryAllByRole(CONTROL_ROLE, { name: /\p{L}|\d/u }));
  const labelledInputs = new Set(screen.queryAllByLabelText(/\p{L}/u));
  return screen.root
    .findAll((element) => typeof element.type === 'string' && !isHiddenFromAccessibility(element))
    .filter((element) =>
      element.type === 'TextInput'
        ? !labelledInputs.has(element)
        : element.props.onClick && !namedControls.has(element),
    )
    .map((element) => `${element.type} role=${element.props.role}`);
}

async function expectIdentifiedControls() {
  await waitUntilLoaded();
  expect(findUnidentifiedControls()).toEqual([]);
}

/** Creates an account that has something to open on every screen. */
async function createAccountWithContent() {
  const account = await createAccountInArrears({ building: { bankAccount: BANK_ACCOUNT } });
  const owners = { residentId: account.resident.id, buildingId: account.building.id };
  await manager.recordPayment({ unitId: account.unit.id, amountCents: 10_000, method: 'cash' });
  await writeDocuments({
    expenses: [buildExpense({ buildingId: owners.buildingId, date: getDateFromToday(0) })],
    incidents: [buildIncident(owners)],
    notifications: [buildNotification({ residentId: owners.residentId, readAt: null })],
  });
  return account;
}

// Each row is a tab, then the names of the buttons to press. Every screen on the way is checked.
test.each([
  ['Home', ['All charges', /Elevator works/, 'How to pay', /Contact/]],
  ['Home', ['Statement']],
  ['Home', [/Notifications/, /Water cut/]],
  ['Home', ['Report incident', /Add/]],
  ['Payments', [/Cash/, /Ask the manager/]],
  ['Expenses', [/Stairwell cleaning/]],
  ['Expenses', [/choose a month/]],
  ['Expenses', ['See the year']],
  ['Incidents', [/Elevator stops/]],
  ['Settings', [/Language/]],
  ['Settings', [/Change password/]],
  ['Settings', [/Delete my data/]],
  ['Settings', ['Sign out']],
])('every control has a role and a name in %s, then %p', async (tabName, buttonNames) => {
  await launchSignedIn(await createAccountWithContent());
  await openTab(tabName);
  await expectIdentifiedControls();

  for (const buttonName of buttonNames) {
    await pressControl(buttonName);
    await expectIdentifiedControls();
  }
});

test.each(['Forgot password?', 'I have an invitation'])(
  'every control has a role and a name in Sign-in, then "%s"',
  async (buttonName) => {
    await createTestDevice().launch();
    await screen.findByLabelText('Email');
    await expectIdentifiedControls();

    await pressText(buttonName);

    await expectIdentifiedControls();
  },
);

test('a sign-in error is announced', async () => {
  await createTestDevice().launch();

  await submitSignIn({ email: 'nobody@example.com', password: 'wrong-password' });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Incorrect email or password',
    ),
  );
});
