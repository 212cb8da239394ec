import { screen } from '@testing-library/react-native';
import {
  findIncidentSummary,
  findStoredIncidents,
  getPhotoButtons,
  INCIDENT_TITLE,
  launchWithFilledForm,
  openIncidentForm,
  pressSubmit,
} from '../support/incidentActions';
import {
  createAccountInArrears,
  expectArrearsBalance,
  fillField,
  launchSignedIn,
  pressControl,
  waitUntilCached,
} from '../support/userActions';

test('acceptance check 8: an incident with 2 photos appears as submitted with both', async () => {
  const { account } = await launchWithFilledForm({ photoCount: 2 });

  await pressSubmit();

  const summary = await findIncidentSummary();
  expect(summary.getByText(INCIDENT_TITLE)).toBeOnTheScreen();
  expect(summary.getByText('Submitted')).toBeOnTheScreen();
  const thumbnailSources = (await summary.findAllByTestId('photo-thumbnail')).flatMap(
    (image) => image.props.source,
  );
  const responses = await Promise.all(
    thumbnailSources.map(({ uri, headers }) => fetch(uri, { headers })),
  );
  expect(responses.map((response) => response.headers.get('content-type'))).toEqual([
    'image/jpeg',
    'image/jpeg',
  ]);
  expect(await findStoredIncidents(account)).toMatchObject([
    { category: 'elevator', title: INCIDENT_TITLE, status: 'submitted' },
  ]);
});

test('acceptance check 9: with 4 photos the add control is disabled', async () => {
  await launchWithFilledForm({ photoCount: 4 });

  await pressControl('Add a photo');

  expect(screen.getByRole('button', { name: 'Add a photo' })).toBeDisabled();
  expect(screen.queryByText('Take a photo')).toBeNull();
  expect(getPhotoButtons()).toHaveLength(4);
});

test('acceptance check 10: offline, cached data shows and incident submit is blocked', async () => {
  const account = await createAccountInArrears();
  const device = await launchSignedIn(account);
  await waitUntilCached(device, 'Elevator works');
  await device.goOffline();

  await device.launch();

  await expectArrearsBalance();
  expect(await screen.findByText(/^Offline – showing data from /)).toBeOnTheScreen();

  await openIncidentForm();
  await pressControl('Elevator', 'radio');
  await fillField('Title', INCIDENT_TITLE);
  await pressSubmit();

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send to the manager' })).toBeDisabled();
  expect(await findStoredIncidents(account)).toEqual([]);

  await device.launch();
  await openIncidentForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(INCIDENT_TITLE);
});
