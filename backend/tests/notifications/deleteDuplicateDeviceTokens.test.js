import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildResident } from '../../../dev/testing/documentBuilders.js';
import { deleteDuplicateDeviceTokens } from '../../functions/deleteDuplicateDeviceTokens.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import { createDeviceToken, readTokens, writeAndBuildEvent } from './notificationData.js';

connectIsolatedProject();
afterAll(deleteAllDocuments);

function registerToken(resident, token) {
  const fields = { residentId: resident.id, token, platform: 'ios', updatedAt: new Date() };
  return writeAndBuildEvent(`deviceTokens/${resident.id}_phone`, fields);
}

test("a late event of the previous resident keeps the latest resident's token", async () => {
  const [previousResident, latestResident, token] = [
    buildResident(),
    buildResident(),
    randomUUID(),
  ];
  const lateEvent = await registerToken(previousResident, token);
  await registerToken(latestResident, token);

  await deleteDuplicateDeviceTokens.run(lateEvent);

  expect(await readTokens(previousResident)).toEqual([]);
  expect(await readTokens(latestResident)).toEqual([token]);
});

test('a resident who signs in again takes the token back', async () => {
  const [firstResident, secondResident, token] = [buildResident(), buildResident(), randomUUID()];
  await registerToken(firstResident, token);
  await registerToken(secondResident, token);

  await deleteDuplicateDeviceTokens.run(await registerToken(firstResident, token));

  expect(await readTokens(firstResident)).toEqual([token]);
  expect(await readTokens(secondResident)).toEqual([]);
});

test("a resident's other phone keeps its token", async () => {
  const resident = buildResident();
  await createDeviceToken(resident);

  await deleteDuplicateDeviceTokens.run(await registerToken(resident, randomUUID()));

  expect(await readTokens(resident)).toHaveLength(2);
});
