import * as v from 'valibot';

const lockRecordSchema = v.object({
  formatVersion: v.literal(1),
  isEnabled: v.boolean(),
  hasAnsweredOptIn: v.boolean(),
  failedPromptCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

const INITIAL_RECORD = {
  formatVersion: 1,
  isEnabled: false,
  hasAnsweredOptIn: false,
  failedPromptCount: 0,
};

/** An unreadable record may be that of an enabled lock, so it counts as one. */
const FALLBACK_RECORD = { ...INITIAL_RECORD, isEnabled: true, hasAnsweredOptIn: true };

/** The key includes `userId` because the iOS keychain outlasts a sign-out and a reinstall. */
function getLockRecordKey(userId) {
  return `dwira.lock.${userId}`;
}

export async function readLockRecord(secureStorage, userId) {
  try {
    const json = await secureStorage.getItem(getLockRecordKey(userId));
    return json === null ? INITIAL_RECORD : v.parse(lockRecordSchema, JSON.parse(json));
  } catch {
    return FALLBACK_RECORD;
  }
}

/** Resolves to whether `record` was stored. */
export async function writeLockRecord(secureStorage, userId, record) {
  try {
    await secureStorage.setItem(getLockRecordKey(userId), JSON.stringify(record));
    return true;
  } catch {
    return false;
  }
}
