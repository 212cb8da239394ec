import { expect } from 'vitest';
import { createResidentAccount } from '../../dev/testing/emulatorData.js';
import { addGalleryPhotos } from '../support/incidentForm.js';
import { test } from './previewTest.js';

test('a resident reports an incident and sees its photos', async ({ openApp }) => {
  const app = await openApp();
  await app.signIn(await createResidentAccount());
  await app.pressControl('dashboard.shortcuts.report');
  await app.pressControl('incidents.categories.elevator', 'radio');
  await app.fillField('incidents.form.title', 'Elevator stuck');
  await addGalleryPhotos(app);

  await app.pressControl('incidents.form.submit');

  const summary = app.page.getByTestId('incident-summary');
  expect(await summary.innerText()).toContain('Submitted');
  const countDecodedImages = () =>
    summary
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(countDecodedImages, { timeout: 30_000 }).toBe(2);
});
