import { addMonthsToMonth, getMonthOfDate } from '@dwira/domain';
import { screen } from '@testing-library/react-native';
import {
  buildExpense,
  buildIncident,
  buildNotification,
  buildPayment,
  getDateFromToday,
  writeDocuments,
} from '../support/emulators';
import {
  createAccountInArrears,
  launchSignedIn,
  openTab,
  pressControl,
  waitUntilCached,
} from '../support/userActions';

const CACHED_TEXTS = ['VIR-88213', 'Lobby plants', 'Roof repair', 'Broken gate', 'Water cut'];

beforeEach(async () => {
  const account = await createAccountInArrears();
  const residentId = account.resident.id;
  const buildingId = account.building.id;
  const today = getDateFromToday(0);
  const previousMonth = addMonthsToMonth(getMonthOfDate(today), -1);
  await writeDocuments({
    payments: [buildPayment({ unitId: account.unit.id, reference: 'VIR-88213', isImported: true })],
    expenses: [
      buildExpense({ buildingId, date: today, description: 'Lobby plants' }),
      buildExpense({ buildingId, date: `${previousMonth}-05`, description: 'Roof repair' }),
    ],
    incidents: [buildIncident({ residentId, buildingId, title: 'Broken gate' })],
    notifications: [buildNotification({ residentId, title: 'Water cut', readAt: null })],
  });
  const device = await launchSignedIn(account);
  for (const text of CACHED_TEXTS) await waitUntilCached(device, text);
  await device.goOffline();
  await device.launch();
});

test.each([
  ['All charges', 'Home', 'All charges', 'Elevator works'],
  ['the statement', 'Home', 'Statement', 'Opening balance'],
  ['the inbox', 'Home', /Notifications/, 'Water cut'],
  ['the payments', 'Payments', null, /VIR-88213/],
  ["this month's expenses", 'Expenses', null, 'Lobby plants'],
  ["last month's expenses", 'Expenses', 'Previous month', 'Roof repair'],
  ['the incidents', 'Incidents', null, 'Broken gate'],
])('%s can be read offline after one online start', async (name, tabName, buttonName, text) => {
  await openTab(tabName);
  if (buttonName) await pressControl(buttonName);

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByText(/Offline – showing data from/)).toBeOnTheScreen();
});
