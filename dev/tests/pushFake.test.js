import { expect, test, vi } from 'vitest';
import { createPushFake } from '../push-fake.js';

const PAYLOAD = { targetType: 'payment', targetId: 'p1', notificationId: 'n1', residentId: 'r1' };

test('register returns the token once the permission request is granted', async () => {
  const push = createPushFake({
    permissionStatus: 'undetermined',
    token: 't',
    platform: 'android',
  });

  expect(await push.register()).toEqual({ token: 't', platform: 'android' });
});

test('a refused permission request gives no token', async () => {
  const push = createPushFake({ permissionStatus: 'undetermined' });
  push.setPermissionRequestResult('denied');

  expect(await push.register()).toBeNull();
  expect(await push.getPermissionStatus()).toBe('denied');
});

test('a tap is held for the first handler and not replayed to the second', () => {
  const push = createPushFake();
  const [firstHandler, secondHandler] = [vi.fn(), vi.fn()];
  push.emitOpen(PAYLOAD);

  push.onOpen(firstHandler);
  push.onOpen(secondHandler);

  expect(firstHandler.mock.calls).toEqual([[PAYLOAD]]);
  expect(secondHandler).not.toHaveBeenCalled();
});

test('a token change reaches the handler', () => {
  const push = createPushFake();
  const handler = vi.fn();
  push.onTokenChange(handler);

  push.emitTokenChange('refreshed');

  expect(handler.mock.calls).toEqual([[{ token: 'refreshed', platform: 'ios' }]]);
});
