/** The seeded incidents that have two photos. */
const INCIDENT_TITLE = /L’ascenseur s’arrête|المصعد يتوقف/;
const FULL_PHOTO_REQUEST = /getIncidentPhoto(?!.*thumbnail)/;

async function openViewer(app) {
  await app.openTab('Incidents');
  await app.pressText(INCIDENT_TITLE);
  await app.page.getByTestId('photo-thumbnail').first().click();
}

async function swipeToNextPhoto({ page, locale }) {
  const { width, height } = page.viewportSize();
  const [startX, endX] = locale === 'ar' ? [40, width - 40] : [width - 40, 40];
  await page.mouse.move(startX, height / 2);
  await page.mouse.down();
  await page.mouse.move(endX, height / 2, { steps: 8 });
  await page.mouse.up();
}

export const scenes = [
  {
    name: 'photo-viewer-swipe',
    async run(app) {
      await app.signIn(app.login);
      await openViewer(app);
      await app.waitUntilLoaded();
      await app.capture('photo-viewer-first');
      await swipeToNextPhoto(app);
      await app.capture('photo-viewer-second');
    },
  },
  {
    name: 'photo-viewer-without-photo',
    async run(app) {
      await app.signIn(app.login);
      const heldRoutes = [];
      await app.interceptRequests(FULL_PHOTO_REQUEST, (route) => heldRoutes.push(route));
      await openViewer(app);
      await app.capture('photo-viewer-loading');
      await Promise.all(heldRoutes.map((route) => route.abort()));
      await app.waitForText(app.t('expenses.photoViewer.failed'));
      await app.capture('photo-viewer-failed');
    },
  },
];
