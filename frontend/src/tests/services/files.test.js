import { shareAsync } from 'expo-sharing';
import { createFilesService } from '../../services/device/files';
import { fileEntries, resetFileSystem } from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RECEIPT_URI = 'file:///cache/shared-documents/receipt.pdf';
const files = createFilesService();

function shareDocument({ fileName = 'receipt.pdf', text = '%PDF-1.7' } = {}) {
  const pdfBase64 = Buffer.from(text).toString('base64');
  return files.sharePdfDocument({ fileName, pdfBase64, dialogTitle: 'Receipt' });
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

test('the share sheet opens on the PDF file', async () => {
  await shareDocument();

  expect(shareAsync).toHaveBeenCalledWith(RECEIPT_URI, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Receipt',
  });
});

test('a corrected document replaces the file of the same name', async () => {
  await shareDocument({ text: '%PDF old' });

  await shareDocument({ text: '%PDF new' });

  expect(fileEntries.get(RECEIPT_URI).content.toString()).toBe('%PDF new');
});

test.each([
  ['receipt-2027/015.pdf', 'receipt-2027-015.pdf'],
  ['../receipt.pdf', '..-receipt.pdf'],
  ['квитанция', 'квитанция.pdf'],
])('the fileName %s is saved as %s', async (fileName, expectedFileName) => {
  await shareDocument({ fileName });

  expect([...fileEntries.keys()]).toEqual([`file:///cache/shared-documents/${expectedFileName}`]);
});

test('a share sheet failure rejects', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing failed'));

  await expect(shareDocument()).rejects.toThrow('Sharing failed');
});

test('deleteAllFiles deletes the shared documents', async () => {
  await shareDocument();

  await files.deleteAllFiles();

  expect(fileEntries.size).toBe(0);
});
