import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildNotification,
  createResidentAccount,
  findDocuments,
  readDocument,
  writeDocuments,
} from './emulators';
import { pressControl } from './userActions';

export const INBOX_REQUEST = /runQuery.*"collectionId":"notifications"/;
export const MARK_READ_REQUEST = /:commit.*\/notifications\//;

/** Adds unread items to the inbox of `account`, each given as overrides of buildNotification. */
export async function addInboxItems(account, itemOverrides) {
  const notifications = itemOverrides.map((overrides) =>
    buildNotification({ residentId: account.resident.id, readAt: null, ...overrides }),
  );
  await writeDocuments({ notifications });
  return notifications;
}

export async function createAccountWithInbox(itemOverrides) {
  const account = await createResidentAccount();
  return { ...account, items: await addInboxItems(account, itemOverrides) };
}

export function openInbox() {
  return pressControl(/^Notifications(, \d+ unread)?$/);
}

export function findBell(unreadCount) {
  return screen.findByRole('button', { name: `Notifications, ${unreadCount} unread` });
}

export function createPushPayload({ id, residentId, targetType, targetId }) {
  return { notificationId: id, residentId, targetType, targetId };
}

export function tapPush(device, payload) {
  return act(async () => device.push.emitOpen(payload));
}

async function readIsRead(item) {
  return Boolean((await readDocument(`notifications/${item.id}`)).readAt);
}

export function waitUntilRead(item) {
  return waitFor(async () => expect(await readIsRead(item)).toBe(true));
}

export async function readDeviceTokens(account) {
  const documents = await findDocuments('deviceTokens', 'residentId', account.resident.id);
  return Array.from(documents, ({ token }) => token);
}

export function waitUntilTokenSaved(account, token) {
  return waitFor(async () => expect(await readDeviceTokens(account)).toEqual([token]));
}
