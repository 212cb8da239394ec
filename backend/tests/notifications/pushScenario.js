import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { LOOPBACK_HOST } from '../../../dev/addresses.js';
import { startPushGatewayFake } from '../../../dev/push-gateway-fake.js';
import { buildNotification } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { sendPushNotification } from '../../functions/sendPushNotification.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import { createDeviceToken, createResident } from './notificationData.js';

const BEARER_TOKEN = 'test-bearer-token';

/** Registers hooks that give each test its own gateway fake, as `gateway` of the test context. */
export function registerGatewayHooks() {
  connectIsolatedProject();
  beforeEach(async (context) => {
    const options = { host: LOOPBACK_HOST, port: 0, bearerToken: BEARER_TOKEN };
    context.gateway = await startPushGatewayFake(options);
    vi.stubEnv('PUSH_GATEWAY_URL', context.gateway.url);
    vi.stubEnv('PUSH_GATEWAY_TOKEN', BEARER_TOKEN);
    vi.stubEnv('APPLICATION_ID', 'ma.dwira.test');
  });
  afterEach(({ gateway }) => gateway.close());
  afterAll(deleteAllDocuments);
}

/** Creates a resident with a phone and an inbox item. `runTrigger` delivers the item's event. */
export async function createPushScenario({ residentFields, itemFields, platform = 'ios' } = {}) {
  const resident = await createResident(residentFields);
  const { token } = await createDeviceToken(resident, { platform });
  const item = buildNotification({ residentId: resident.id, ...itemFields });
  await writeDocuments({ notifications: [item] });
  const runTrigger = () => sendPushNotification.run({ params: { notificationId: item.id } });
  return { resident, token, item, runTrigger };
}
