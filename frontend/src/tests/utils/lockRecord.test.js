import { createStorageFake } from '../../../../dev/storage-fake';
import { readLockRecord } from '../../state/lockRecord';
import version1Record from '../fixtures/lockRecord.v1.json';

function createSecureStorage(json) {
  const secureStorage = createStorageFake();
  secureStorage.items.set('dwira.lock.user-1', json);
  return secureStorage;
}

test('a record of format version 1 opens', async () => {
  const secureStorage = createSecureStorage(JSON.stringify(version1Record));

  expect(await readLockRecord(secureStorage, 'user-1')).toEqual(version1Record);
});

test('the record of one user does not apply to another', async () => {
  const secureStorage = createSecureStorage(JSON.stringify(version1Record));

  const record = await readLockRecord(secureStorage, 'user-2');

  expect(record).toMatchObject({ isEnabled: false, hasAnsweredOptIn: false });
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"isEna'],
  ['an empty string', ''],
  ['a missing flag', '{"formatVersion":1}'],
  ['a later format', JSON.stringify({ ...version1Record, formatVersion: 2, isEnabled: false })],
])('%s counts as an enabled lock', async (description, json) => {
  const record = await readLockRecord(createSecureStorage(json), 'user-1');

  expect(record.isEnabled).toBe(true);
});

test('a failed read counts as an enabled lock', async () => {
  const secureStorage = { getItem: () => Promise.reject(new Error('keychain is unavailable')) };

  expect((await readLockRecord(secureStorage, 'user-1')).isEnabled).toBe(true);
});
