import { expect, test } from 'vitest';
import { connectAdmin } from '../admin.js';
import { findDocuments } from '../manager/documents.js';
import { recordPayment } from '../manager/index.js';
import { writeSeedDocuments } from '../seed/seedDatabase.js';
import { buildSeedDocuments } from '../seed/seedDocuments.js';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../testLogins.js';
import { createResidentClient } from '../testing/functionClient.js';

connectAdmin('demo-seed');

test('a rerun on a later day leaves only the documents of that run', async () => {
  await writeSeedDocuments(await buildSeedDocuments({ today: '2027-01-11' }));
  await recordPayment({ unitId: 'yasmine-b12', amountCents: 50_000 });
  const seed = await buildSeedDocuments({ today: '2027-04-20' });

  await writeSeedDocuments(seed);

  for (const collectionName of [
    'charges',
    'payments',
    'allocations',
    'expenses',
    'notifications',
  ]) {
    const references = await connectAdmin().firestore.collection(collectionName).listDocuments();
    expect(references.map(({ id }) => id).sort()).toEqual(
      seed[collectionName].map(({ id }) => id).sort(),
    );
  }
});

test('a new receipt number follows the seeded ones', async () => {
  await writeSeedDocuments(await buildSeedDocuments({ today: '2027-04-20' }));

  const { receiptNumber } = await recordPayment({
    unitId: 'yasmine-b12',
    amountCents: 100,
    date: '2027-04-20',
  });

  expect(await findDocuments('payments', 'receiptNumber', receiptNumber)).toHaveLength(1);
});

test('a test login can fetch the photo of its seeded incident', async () => {
  const { incidents } = await buildSeedDocuments({ today: '2027-01-11' });
  const [photoUrl] = incidents.find(({ id }) => id === 'salma-elevator').photoUrls;
  const { auth } = await createResidentClient({
    email: TEST_LOGINS.salma.email,
    password: TEST_LOGIN_PASSWORD,
  });

  const response = await fetch(photoUrl, {
    headers: { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` },
  });

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});
