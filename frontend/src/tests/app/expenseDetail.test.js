import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LOOPBACK_HOST } from '../../../../dev/addresses';
import { deleteDocument } from '../support/emulators';
import { launchOnExpenses } from '../support/expenseActions';
import { pressControl } from '../support/userActions';

const { startAttachmentServer } = globalThis.loadDevModule('attachmentServer.js');
const BROKEN_TITLE = 'This attachment can’t be opened';

let attachmentServer;

beforeAll(async () => {
  attachmentServer = await startAttachmentServer({ host: LOOPBACK_HOST, port: 0 });
});

afterAll(() => attachmentServer.close());

function getAttachmentUrl(fileName) {
  return `http://${LOOPBACK_HOST}:${attachmentServer.port}/${fileName}`;
}

async function launchOnDetail(overrides) {
  const result = await launchOnExpenses([{ description: 'Door sensor', ...overrides }]);
  await pressControl(/Door sensor/);
  await screen.findByText('Attachment');
  return result;
}

test('the detail shows the amount, the date and the category', async () => {
  await launchOnDetail({ date: '2025-12-21', categoryKey: 'elevator', amountCents: 130_000 });

  expect(screen.getByText('1,300.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText('21 December 2025')).toBeOnTheScreen();
  expect(screen.getByText('Elevator maintenance')).toBeOnTheScreen();
});

test('the detail offers to ask the manager', async () => {
  await launchOnDetail();

  expect(screen.getByRole('button', { name: 'Ask the manager about this' })).toBeOnTheScreen();
});

test('an expense without an attachment says so', async () => {
  await launchOnDetail();

  expect(screen.getByText(/attached no document/)).toBeOnTheScreen();
});

test('an expense that the manager deleted is not found after a refresh', async () => {
  const { device, account } = await launchOnDetail();
  await deleteDocument(`expenses/${account.expenses[0].id}`);

  await device.leaveAndReturn();

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('an image opens in the photo viewer, with no request header', async () => {
  const attachmentUrl = getAttachmentUrl('door-sensor.jpg');
  await launchOnDetail({ attachmentUrl });

  await pressControl('View full screen');

  expect(screen.getByTestId('viewer-photo').props.source).toEqual([{ uri: attachmentUrl }]);
});

test('an image that fails to load says so', async () => {
  await launchOnDetail({ attachmentUrl: getAttachmentUrl('missing.jpg') });

  const preview = screen.getByTestId('attachment-preview');
  await act(async () => fireEvent(preview, 'error', { nativeEvent: { error: '404' } }));

  expect(screen.getByText(BROKEN_TITLE)).toBeOnTheScreen();
});

test('an image without a file extension opens in the photo viewer', async () => {
  const { device } = await launchOnDetail({ attachmentUrl: getAttachmentUrl('scan') });
  const headers = { 'Content-Type': 'image/jpeg' };
  device.http.intercept(/\/scan/, async () => new Response(null, { headers }));

  await pressControl('Open the document');

  expect(await screen.findByTestId('viewer-photo')).toBeOnTheScreen();
});

test('a PDF opens in the system viewer, and its host receives no token', async () => {
  const attachmentUrl = getAttachmentUrl('water-pump.pdf');
  const { device } = await launchOnDetail({ attachmentUrl });

  await pressControl('Open the document');

  await waitFor(() => expect(device.links.openedUrls).toEqual([attachmentUrl]));
  expect(device.http.findRequests(/water-pump/)).toEqual([
    { text: `${attachmentUrl} `, headers: undefined },
  ]);
});

test('a PDF whose host refuses HEAD still opens', async () => {
  const attachmentUrl = getAttachmentUrl('water-pump.pdf');
  const { device } = await launchOnDetail({ attachmentUrl });
  device.http.replyWith(/water-pump/, 403, {});

  await pressControl('Open the document');

  await waitFor(() => expect(device.links.openedUrls).toEqual([attachmentUrl]));
});

test('a missing PDF says so and does not open', async () => {
  const { device } = await launchOnDetail({ attachmentUrl: getAttachmentUrl('missing.pdf') });

  await pressControl('Open the document');

  expect(await screen.findByText(BROKEN_TITLE)).toBeOnTheScreen();
  expect(device.links.openedUrls).toEqual([]);
});

test('offline, a PDF says "Needs a connection"', async () => {
  const { device } = await launchOnDetail({ attachmentUrl: getAttachmentUrl('water-pump.pdf') });
  await device.goOffline();

  await pressControl('Open the document');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('an address with a protocol that is not allowed cannot be opened', async () => {
  await launchOnDetail({ attachmentUrl: 'dwira://invoice.pdf' });

  expect(screen.getByText(/invalid or not secure/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open the document' })).toBeNull();
});
