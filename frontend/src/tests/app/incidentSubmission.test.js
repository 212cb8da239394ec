import { MILLISECONDS_PER_DAY } from '@dwira/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { INCIDENT_DRAFT_KEY } from '../../config/storageKeys';
import { createDeferred } from '../support/createDeferred';
import { deleteDocument, findDocuments, updateDocument } from '../support/emulators';
import {
  CREATE_REQUEST,
  findIncidentSummary,
  findStoredIncidents,
  INCIDENT_TITLE,
  launchWithFilledForm,
  LIST_REQUEST,
  openIncidentForm,
  pickPhotos,
  pressSubmit,
  UPLOAD_REQUEST,
} from '../support/incidentActions';
import { fillField, pressControl, pressDialogButton } from '../support/userActions';

/** Submits while `injectFault` ("failRequests" or "loseResponses") applies to `pattern`. */
async function submitWithFault(device, injectFault, pattern) {
  const removeFault = device.http[injectFault](pattern);
  await pressSubmit();
  await screen.findByText('Needs a connection');
  removeFault();
}

async function submitAndReadIncidents(account) {
  await pressSubmit();
  await findIncidentSummary();
  return findStoredIncidents(account);
}

const getPhotoIds = (device) => [...device.photos.storedPhotos.keys()];
const getUploadedPhotoIds = (incident) => incident.photoUrls.map((url) => url.split('_').at(-1));

test('a double tap sends one create request', async () => {
  const { device } = await launchWithFilledForm();
  const button = screen.getByRole('button', { name: 'Send to the manager' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await findIncidentSummary();
  expect(device.http.findRequests(CREATE_REQUEST)).toHaveLength(1);
});

test('a retry after a lost response and a restart creates no second incident', async () => {
  const { account, device } = await launchWithFilledForm({ photoCount: 1 });
  await submitWithFault(device, 'loseResponses', CREATE_REQUEST);
  await device.launch();
  await openIncidentForm();

  expect(await submitAndReadIncidents(account)).toHaveLength(1);
});

test('after the third upload fails, a retry uploads only the missing photos', async () => {
  const { account, device } = await launchWithFilledForm({ photoCount: 4 });
  const photoIds = getPhotoIds(device);
  await submitWithFault(device, 'failRequests', new RegExp(photoIds[2]));

  const [incident] = await submitAndReadIncidents(account);

  const countUploads = (photoId) =>
    device.http.findRequests(RegExp(`"photoId":"${photoId}`)).length;
  expect(photoIds.map(countUploads)).toEqual([1, 1, 2, 1]);
  expect(getUploadedPhotoIds(incident)).toEqual(photoIds);
});

test('a photo removed after a failed submit is not in the incident', async () => {
  const { account, device } = await launchWithFilledForm({ photoCount: 2 });
  const photoIds = getPhotoIds(device);
  await submitWithFault(device, 'failRequests', CREATE_REQUEST);
  await pressControl('Remove photo 1');

  const [incident] = await submitAndReadIncidents(account);

  expect(getUploadedPhotoIds(incident)).toEqual([photoIds[1]]);
});

test('a retry 8 days later uploads the expired and deleted photos again', async () => {
  const { account, device } = await launchWithFilledForm({ photoCount: 2 });
  const photoIds = getPhotoIds(device);
  await submitWithFault(device, 'failRequests', CREATE_REQUEST);
  const uploads = await findDocuments('incidentPhotos', 'residentId', account.resident.id);
  const createdAt = new Date(Date.now() - 8 * MILLISECONDS_PER_DAY);
  await updateDocument(`incidentPhotos/${uploads[0].id}`, { createdAt });
  await deleteDocument(`incidentPhotos/${uploads[1].id}`);

  const [incident] = await submitAndReadIncidents(account);

  expect(getUploadedPhotoIds(incident)).toEqual(photoIds);
});

describe('edits after an attempt that did create the incident', () => {
  async function submitEditedDraft() {
    const { account, device } = await launchWithFilledForm({ photoCount: 1 });
    await submitWithFault(device, 'loseResponses', CREATE_REQUEST);
    await fillField('Description', 'Someone is inside');
    await pressSubmit();
    await screen.findByText('Already sent, without your changes');
    return account;
  }

  test('the resident can open what was sent', async () => {
    await submitEditedDraft();

    await pressDialogButton('See what was sent');

    expect((await findIncidentSummary()).queryByText('Someone is inside')).toBeNull();
  });

  test('the edits stay in the draft and can be sent as a new incident', async () => {
    const account = await submitEditedDraft();
    await pressDialogButton('Back to the draft');

    const incidents = await submitAndReadIncidents(account);

    const descriptions = incidents.map((incident) => incident.description);
    expect(descriptions.sort()).toEqual(['', 'Someone is inside']);
  });

  test('an added photo counts as an edit', async () => {
    const { device } = await launchWithFilledForm();
    await submitWithFault(device, 'loseResponses', CREATE_REQUEST);
    await pickPhotos(device, { photoCount: 1 });

    await pressSubmit();

    expect(await screen.findByText('Already sent, without your changes')).toBeOnTheScreen();
  });
});

test('the progress names the photo being uploaded, and the form is locked', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 3 });
  device.http.intercept(new RegExp(getPhotoIds(device)[1]), () => new Promise(() => {}));

  await pressSubmit();

  expect(await screen.findByRole('button', { name: 'Sending photo 2 of 3…' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeDisabled();
});

test('a corrupt photo is named', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });
  await pickPhotos(device, { jpegBase64: 'AAAA' });

  await pressSubmit();

  expect(await screen.findByText(/^Photo 2 is damaged/)).toBeOnTheScreen();
});

test('removing the corrupt photo removes its message', async () => {
  const { device } = await launchWithFilledForm();
  await pickPhotos(device, { jpegBase64: 'AAAA' });
  await pickPhotos(device, { photoCount: 1 });
  await pressSubmit();
  await screen.findByText(/^Photo 1 is damaged/);

  await pressControl('Remove photo 1');

  expect(screen.queryByText(/is damaged/)).toBeNull();
});

test.each([
  ['photo_too_large', /^Photo 1 is too large/],
  ['photo_quota_exceeded', /today’s photo limit/],
])('the refusal %s is explained', async (reason, expectedMessage) => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });
  const error = { status: 'FAILED_PRECONDITION', details: { reason } };
  device.http.replyWith(UPLOAD_REQUEST, 400, { error });

  await pressSubmit();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a submitted incident is in the detail and the list before any refetch', async () => {
  const { device } = await launchWithFilledForm();
  await pressControl('Back');
  await screen.findByText('No incidents reported');
  await pressControl('Open the draft');
  device.http.failRequests(LIST_REQUEST);

  await pressSubmit();

  expect((await findIncidentSummary()).getByText(INCIDENT_TITLE)).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Submitted' })).toHaveTextContent(
    /Elevator stuck/,
  );
});

test('a submission deletes the draft and its photo files', async () => {
  const { account, device } = await launchWithFilledForm({ photoCount: 1 });

  await submitAndReadIncidents(account);

  expect(device.storage.items.has(INCIDENT_DRAFT_KEY)).toBe(false);
  expect(device.photos.storedPhotos.size).toBe(0);
});

test('a submission completes after the resident leaves the form', async () => {
  const { device } = await launchWithFilledForm();
  const { promise: hasLeftForm, resolve: reportLeftForm } = createDeferred();
  device.http.intercept(CREATE_REQUEST, (send) => hasLeftForm.then(send));
  await pressSubmit();
  await pressControl('Back');

  reportLeftForm();

  expect(await screen.findByRole('button', { name: 'Submitted' })).toHaveTextContent(
    /Elevator stuck/,
  );
  await waitFor(() => expect(screen.queryByText('Open the draft')).toBeNull());
});

test('submit works again when the connection returns', async () => {
  const { account, device } = await launchWithFilledForm();
  await device.goOffline();
  await device.goOnline();

  expect(await submitAndReadIncidents(account)).toHaveLength(1);
});
