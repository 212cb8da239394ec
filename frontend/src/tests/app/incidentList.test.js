import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getFunctionsBaseUrl } from '../../../../dev/addresses';
import { deleteDocument, manager } from '../support/emulators';
import {
  createAccountWithIncidents,
  findIncidentSummary,
  LIST_REQUEST,
} from '../support/incidentActions';
import { createTestDevice } from '../support/testDevice';
import {
  launchSignedIn,
  openTab,
  pressControl,
  pressText,
  waitUntilCached,
} from '../support/userActions';

const PHOTO_URL = `${getFunctionsBaseUrl()}/getIncidentPhoto/photo`;

async function launchOnList(incidentOverrides, device) {
  const account = await createAccountWithIncidents(incidentOverrides);
  const signedInDevice = await launchSignedIn(account, device);
  await openTab('Incidents');
  return { account, device: signedInDevice };
}

async function launchOnDetail(overrides) {
  const { account, device } = await launchOnList([{ title: 'Leak', ...overrides }]);
  await pressText('Leak');
  await findIncidentSummary();
  return { incident: account.incidents[0], device };
}

async function findThumbnailSource() {
  return (await screen.findByTestId('photo-thumbnail')).props.source[0];
}

describe('list', () => {
  test('open incidents come first, and each group is sorted newest first', async () => {
    await launchOnList([
      { title: 'Case old', createdAt: new Date('2026-01-01') },
      { title: 'Case closed', status: 'resolved', createdAt: new Date('2026-03-01') },
      { title: 'Case new', status: 'in_progress', createdAt: new Date('2026-02-01') },
    ]);

    const titles = (await screen.findAllByText(/^Case /)).map((title) => title.props.children);

    expect(titles).toEqual(['Case new', 'Case old', 'Case closed']);
  });

  test('an unknown status and category get neutral labels', async () => {
    await launchOnList([{ status: 'escalated', category: 'garden' }]);

    expect(await screen.findByRole('button', { name: 'Updated' })).toHaveTextContent(/No category/);
  });

  test('a malformed incident gives a message instead of the empty state', async () => {
    await launchOnList([{ createdAt: 'yesterday' }]);

    expect(await screen.findByText(/^An incident was recorded incorrectly/)).toBeOnTheScreen();
    expect(screen.queryByText('No incidents reported')).toBeNull();
  });

  test('a failed list says so, and Retry loads it', async () => {
    const device = createTestDevice();
    const restoreRequests = device.http.failRequests(LIST_REQUEST);
    await launchOnList([{ title: 'Leak' }], device);
    await screen.findByText('Needs a connection');
    restoreRequests();

    await pressControl('Retry');

    expect(await screen.findByText('Leak')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test("the manager's update shows in the timeline and the note", async () => {
    const { incident, device } = await launchOnDetail();
    await manager.updateIncident({
      incidentId: incident.id,
      status: 'rejected',
      managerNote: 'This is a private part.',
    });

    await device.leaveAndReturn();

    expect(await screen.findByText('This is a private part.')).toBeOnTheScreen();
    expect(screen.getByText('Note from Karim Alaoui')).toBeOnTheScreen();
    expect(within(screen.getByTestId('incident-timeline')).getByText('Rejected')).toBeOnTheScreen();
  });

  test('a reopened incident says so, with a date', async () => {
    await launchOnDetail({
      status: 'in_progress',
      createdAt: new Date(2025, 2, 1),
      statusHistory: [
        { status: 'resolved', changedAt: new Date(2025, 2, 2) },
        { status: 'in_progress', changedAt: new Date(2025, 2, 4, 9, 5) },
      ],
    });

    expect(screen.getByText('Reopened · In progress')).toBeOnTheScreen();
    expect(screen.getByText('4 Mar 2025, 09:05')).toBeOnTheScreen();
  });

  test('a deleted incident is not found', async () => {
    const { incident, device } = await launchOnDetail();
    await deleteDocument(`incidents/${incident.id}`);

    await device.leaveAndReturn();

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  test('an incident that was never opened shows offline, with its photo source', async () => {
    const account = await createAccountWithIncidents([{ title: 'Leak', photoUrls: [PHOTO_URL] }]);
    const device = await launchSignedIn(account);
    await waitUntilCached(device, 'Leak');
    await device.goOffline();
    await device.launch();

    await openTab('Incidents');
    await pressText('Leak');

    expect((await findThumbnailSource()).uri).toBe(`${PHOTO_URL}?size=thumbnail`);
    expect(screen.getByText(/^Offline – showing data from /)).toBeOnTheScreen();
  });

  test.each(['https://example.com/1.jpg', `${new URL(PHOTO_URL).origin}@example.com/1.jpg`])(
    'the ID token is not attached to %s',
    async (url) => {
      await launchOnDetail({ photoUrls: [url] });

      expect(await findThumbnailSource()).toEqual({ uri: url });
    },
  );

  test('a failed photo says so, and a tap loads it again', async () => {
    await launchOnDetail({ photoUrls: [PHOTO_URL] });
    const image = await screen.findByTestId('photo-thumbnail');
    await act(async () => fireEvent(image, 'error', { nativeEvent: { error: 'status 503' } }));
    await screen.findByText(/^A photo couldn’t be loaded/);

    await pressControl('Reload photo 1');

    expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  test('a thumbnail opens the viewer at its photo', async () => {
    await launchOnDetail({ photoUrls: [`${PHOTO_URL}1`, `${PHOTO_URL}2`] });
    await screen.findAllByTestId('photo-thumbnail');

    await pressControl('View photo 2');

    expect(within(screen.getByTestId('modal')).getByText('2 of 2')).toBeOnTheScreen();
  });
});
