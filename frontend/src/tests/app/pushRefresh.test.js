import { act, screen } from '@testing-library/react-native';
import { createPushFake } from '../../../../dev/push-fake';
import { buildCharge, getDateFromToday, writeDocuments } from '../support/emulators';
import {
  addInboxItems,
  createAccountWithInbox,
  createPushPayload,
  findBell,
} from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import { launchSignedIn } from '../support/userActions';

const POLL_INTERVAL_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

/** Signs in with one unread item, then posts a charge and a second item behind the app. */
async function launchThenPostCharge(device) {
  const account = await createAccountWithInbox([{}]);
  await launchSignedIn(account, device);
  await findBell(1);
  const dueDate = getDateFromToday(3);
  await writeDocuments({
    charges: [buildCharge({ unitId: account.unit.id, label: 'Roof works', dueDate })],
  });
  const [item] = await addInboxItems(account, [{}]);
  return item;
}

test('a received push refreshes the visible screen and the bell', async () => {
  const device = createTestDevice();
  const item = await launchThenPostCharge(device);

  await act(async () => device.push.emitReceive(createPushPayload(item)));

  expect(await screen.findAllByText(/Roof works/)).not.toHaveLength(0);
  expect(await findBell(2)).toBeOnTheScreen();
});

test('without push permission, a rise of the polled count refreshes the visible screen', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const push = createPushFake({ permissionStatus: 'denied' });
  await launchThenPostCharge(createTestDevice({ push }));
  const [poll] = setIntervalSpy.mock.calls.findLast(([, delayMs]) => delayMs === POLL_INTERVAL_MS);

  await act(async () => poll());

  expect(await screen.findAllByText(/Roof works/)).not.toHaveLength(0);
  expect(await findBell(2)).toBeOnTheScreen();
});
