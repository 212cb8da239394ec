import { screen } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import {
  CREATE_REQUEST,
  findIncidentSummary,
  getPhotoButtons,
  launchWithFilledForm,
  openIncidentForm,
  pickPhotos,
  pressSubmit,
} from '../support/incidentActions';
import { fillField, launchSignedIn, pressControl } from '../support/userActions';

test('an empty form names each missing field', async () => {
  await launchSignedIn(await createResidentAccount());
  await openIncidentForm();

  await pressSubmit();

  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  expect(screen.getByText('Enter a title of at least 3 characters')).toBeOnTheScreen();
});

test('a title of three spaces is refused', async () => {
  const { device } = await launchWithFilledForm();
  await fillField('Title', '   ');

  await pressSubmit();

  expect(screen.getByText('Enter a title of at least 3 characters')).toBeOnTheScreen();
  expect(device.http.findRequests(CREATE_REQUEST)).toEqual([]);
});

test('a title with markup, an emoji and Arabic is shown as typed', async () => {
  const title = '<b>Leak</b> 💧 تسرب الماء';
  await launchWithFilledForm();
  await fillField('Title', title);

  await pressSubmit();

  expect((await findIncidentSummary()).getByText(title)).toBeOnTheScreen();
});

test.each([
  ['Title', 81, 'Shorten the title to 80 characters'],
  ['Description', 1001, 'Shorten the description to 1,000 characters'],
])('%s of %i pasted characters is kept, with an error', async (label, length, expectedMessage) => {
  await launchWithFilledForm();

  await fillField(label, 'a'.repeat(length));

  expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(length));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the picker opens after the source sheet has closed', async () => {
  const { device } = await launchWithFilledForm();
  const modalCountsAtOpening = [];
  jest.spyOn(device.photos, 'capturePhoto').mockImplementation(async () => {
    modalCountsAtOpening.push(screen.queryAllByTestId('modal').length);
    return { status: 'cancelled', photoIds: [] };
  });

  await pickPhotos(device, {}, 'Take a photo');

  expect(modalCountsAtOpening).toEqual([0]);
  expect(screen.getByRole('button', { name: 'Add a photo' })).toBeEnabled();
});

test('closing the source sheet opens no picker', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });
  await pressControl('Add a photo');

  await pressControl('Close');

  expect(device.photos.pickerCalls).toHaveLength(1);
});

test('the gallery is limited to the free slots', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 3 });

  await pickPhotos(device, {});

  expect(device.photos.pickerCalls.at(-1)).toEqual({ source: 'gallery', maxCount: 1 });
});

test('removing a photo deletes its file and frees its slot', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 4 });

  await pressControl('Remove photo 2');

  expect(device.photos.storedPhotos.size).toBe(3);
  expect(screen.getByRole('button', { name: 'Add a photo' })).toBeEnabled();
});

test('a denied camera permission is explained, with a link to the system settings', async () => {
  const { device } = await launchWithFilledForm();
  await pickPhotos(device, { status: 'permission_denied' }, 'Take a photo');

  await pressControl('Open phone settings');

  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  expect(device.links.systemSettingsOpenCount).toBe(1);
});

test('a photo problem does not hide the error of a later submission', async () => {
  const { device } = await launchWithFilledForm();
  await pickPhotos(device, { status: 'permission_denied' }, 'Take a photo');
  device.http.failRequests(CREATE_REQUEST);

  await pressSubmit();

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('an undecodable image gives a message and keeps the other photos', async () => {
  const { device } = await launchWithFilledForm({ photoCount: 1 });

  await pickPhotos(device, { error: new Error('image is undecodable') });

  expect(screen.getByText(/^An image couldn’t be read/)).toBeOnTheScreen();
  expect(getPhotoButtons()).toHaveLength(1);
});
