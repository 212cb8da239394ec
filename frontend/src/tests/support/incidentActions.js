import { screen, waitFor, within } from '@testing-library/react-native';
import { buildIncident, createResidentAccount, findDocuments, writeDocuments } from './emulators';
import { fillField, launchSignedIn, openTab, pressControl } from './userActions';

export const UPLOAD_REQUEST = /uploadIncidentPhoto/;
export const CREATE_REQUEST = /:commit.*\/incidents\//;
export const LIST_REQUEST = /"collectionId":"incidents"/;
export const INCIDENT_TITLE = 'Elevator stuck';

/** Creates an account and its `incidents`, each given as overrides of buildIncident. */
export async function createAccountWithIncidents(incidentOverrides) {
  const account = await createResidentAccount();
  const owner = { residentId: account.resident.id, buildingId: account.building.id };
  const incidents = incidentOverrides.map((overrides) => buildIncident({ ...owner, ...overrides }));
  await writeDocuments({ incidents });
  return { ...account, incidents };
}

export function findStoredIncidents(account) {
  return findDocuments('incidents', 'residentId', account.resident.id);
}

export async function openIncidentForm() {
  await openTab('Incidents');
  await pressControl('New incident');
  await screen.findByLabelText('Title');
}

/** `selection` is that of the photos fake's queueSelection. */
export async function pickPhotos(device, selection, sourceLabel = 'Choose from the gallery') {
  device.photos.queueSelection(selection);
  await pressControl('Add a photo');
  await pressControl(sourceLabel);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add a photo' })).not.toBeBusy());
}

/** Signs a new resident in and fills a valid form. Resolves to `{ account, device }`. */
export async function launchWithFilledForm({ photoCount = 0 } = {}) {
  const account = await createResidentAccount();
  const device = await launchSignedIn(account);
  await openIncidentForm();
  await pressControl('Elevator', 'radio');
  await fillField('Title', INCIDENT_TITLE);
  if (photoCount > 0) await pickPhotos(device, { photoCount });
  return { account, device };
}

export function pressSubmit() {
  return pressControl('Send to the manager');
}

/** Resolves to the queries of the detail screen's first card. */
export async function findIncidentSummary() {
  return within(await screen.findByTestId('incident-summary'));
}

export function getPhotoButtons() {
  return screen.queryAllByRole('button', { name: /^View photo/ });
}
