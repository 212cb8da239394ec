import { act, screen, waitFor } from '@testing-library/react-native';
import { INCIDENT_DRAFT_KEY } from '../../config/storageKeys';
import { createDeferred } from '../support/createDeferred';
import { createResidentAccount, updateAuthUser } from '../support/emulators';
import {
  getPhotoButtons,
  INCIDENT_TITLE,
  launchWithFilledForm,
  openIncidentForm,
  pressSubmit,
  UPLOAD_REQUEST,
} from '../support/incidentActions';
import {
  fillField,
  findBalanceCard,
  pressControl,
  pressDialogButton,
  signOut,
  submitSignIn,
} from '../support/userActions';

async function expectFilledForm(expectedPhotoCount) {
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(INCIDENT_TITLE);
  expect(screen.getByRole('radio', { name: 'Elevator' })).toBeChecked();
  await waitFor(() => expect(getPhotoButtons()).toHaveLength(expectedPhotoCount));
}

/** Opens a camera that stays open. Resolves to the function that returns its result. */
async function openCamera(device) {
  const { promise, resolve } = createDeferred();
  const capturePhoto = jest.spyOn(device.photos, 'capturePhoto').mockReturnValue(promise);
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await waitFor(() => expect(capturePhoto).toHaveBeenCalled());
  return resolve;
}

test('the list shows the draft, which reopens complete', async () => {
  await launchWithFilledForm({ photoCount: 2 });
  await pressControl('Back');
  await screen.findByText('Unsent draft');

  await pressControl('Open the draft');

  await expectFilledForm(2);
});

test('the draft survives a restart', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 2 });

  await device.launch();
  await findBalanceCard();
  await openIncidentForm();

  await expectFilledForm(2);
});

test('the draft survives an expired session', async () => {
  const { account, device } = await launchWithFilledForm({ photoCount: 1 });
  await updateAuthUser(account.resident.authUserId, { disabled: true });
  await device.launch();
  await screen.findByText(/^Your session has expired/);
  await updateAuthUser(account.resident.authUserId, { disabled: false });

  await submitSignIn(account);
  await openIncidentForm();

  await expectFilledForm(1);
});

test('discarding deletes the draft and its photo files', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 2 });

  await pressControl('Discard the draft');
  await pressDialogButton('Discard');

  await screen.findByText('No incidents reported');
  expect(screen.queryByText('Unsent draft')).toBeNull();
  expect(device.storage.items.has(INCIDENT_DRAFT_KEY)).toBe(false);
  expect(device.photos.storedPhotos.size).toBe(0);
});

test('cancelling the discard keeps the draft', async () => {
  await launchWithFilledForm({ photoCount: 1 });

  await pressControl('Discard the draft');
  await pressDialogButton('Cancel');

  await expectFilledForm(1);
});

test('after Android kills the app behind the camera, the form returns with the photo', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });
  await openCamera(device);
  device.photos.setPendingPhotoCount(1);

  await device.launch();

  await expectFilledForm(2);
});

test('recovered photos are capped at four', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 3 });
  await openCamera(device);
  device.photos.setPendingPhotoCount(3);

  await device.launch();

  await expectFilledForm(4);
  expect(screen.getByText(/holds 4 photos at most/)).toBeOnTheScreen();
  await waitFor(() => expect(device.photos.storedPhotos.size).toBe(4));
});

test('a photo whose file is missing is dropped with a message when the form opens', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 2 });
  await device.photos.deletePhoto([...device.photos.storedPhotos.keys()][0]);

  await device.launch();
  await openIncidentForm();

  await expectFilledForm(1);
  expect(screen.getByText(/^A photo is no longer on this phone/)).toBeOnTheScreen();
});

test('a photo whose file is missing stops the submission with a message', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });
  await device.photos.deleteAllPhotos();

  await pressSubmit();

  expect(screen.getByText(/^A photo is no longer on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send to the manager' })).not.toBeBusy();
});

test('a failed save is shown, and the typed text stays', async () => {
  const { device } = await launchWithFilledForm();
  device.storage.setWriteFailure(true);

  await fillField('Description', 'Block B');

  expect(await screen.findByText(/^The draft can’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Block B');
});

test('the next resident sees nothing of the draft', async () => {
  await launchWithFilledForm({ photoCount: 1 });
  await pressControl('Back');
  await signOut();

  await submitSignIn(await createResidentAccount());
  await openIncidentForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(getPhotoButtons()).toEqual([]);
});

test('an upload that ends after the sign-out does not restore the draft', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });
  const upload = createDeferred();
  device.http.intercept(UPLOAD_REQUEST, () => upload.promise);
  await pressSubmit();
  await pressControl('Back');
  await signOut();

  const response = {
    status: 200,
    json: async () => ({ result: { url: 'https://example.com/1' } }),
  };
  await act(async () => upload.resolve(response));

  expect(device.storage.items.has(INCIDENT_DRAFT_KEY)).toBe(false);
});

test('a photo that arrives after the sign-out is deleted', async () => {
  const { device } = await launchWithFilledForm();
  const returnPhoto = await openCamera(device);
  await pressControl('Back');
  await signOut();

  await act(async () => returnPhoto(await device.photos.selectPhotos(1)));

  await waitFor(() => expect(device.photos.storedPhotos.size).toBe(0));
  expect(device.storage.items.has(INCIDENT_DRAFT_KEY)).toBe(false);
});
