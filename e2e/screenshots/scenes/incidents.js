import { buildIncident } from '../../../dev/testing/documentBuilders.js';
import {
  createResidentAccount,
  deleteDocument,
  writeDocuments,
} from '../../../dev/testing/emulatorData.js';
import { addGalleryPhotos } from '../../support/incidentForm.js';

const LIST_REQUEST = /"collectionId":"incidents"/;

const SAMPLE_TEXTS = {
  ar: ['المصعد يتوقف بين الطوابق', 'توقف المصعد مرتين هذا الصباح قرب الطابق الثالث.'],
  fr: ['L’ascenseur s’arrête entre deux étages', 'Bloc B. Il s’est arrêté deux fois ce matin.'],
};

function openIncidentWithStatus(app, status) {
  const name = app.t(`incidents.statuses.${status}`);
  return app.page.getByRole('button', { name }).last().click();
}

/** Resolves to the first route that matches `pattern`, which stays unanswered. */
function holdRequest(app, pattern) {
  return new Promise((resolve) => app.interceptRequests(pattern, resolve));
}

export const scenes = [
  {
    name: 'incidents-seeded',
    async run(app) {
      await app.signIn(app.login);
      await app.openTab('Incidents');
      await app.waitForText(app.t('incidents.sections.open'));
      await app.capture('incidents');

      await openIncidentWithStatus(app, 'in_progress');
      await app.page.getByTestId('incident-summary').locator('img').last().waitFor();
      await app.capture('incident-detail');
      await app.page.getByTestId('photo-thumbnail').first().click();
      await app.capture('incident-photo-viewer');
      await app.pressControl('common.close');
      await app.pressControl('common.back');

      await app.setOffline(true);
      await app.capture('incidents-offline');
      await openIncidentWithStatus(app, 'resolved');
      await app.capture('incident-detail-offline');
    },
  },
  {
    name: 'incidents-form',
    async run(app) {
      const [title, description] = SAMPLE_TEXTS[app.locale] ?? SAMPLE_TEXTS.fr;
      await app.signIn(await createResidentAccount());
      await app.openTab('Incidents');
      await app.waitForText(app.t('incidents.empty.title'));
      await app.capture('incidents-empty');

      await app.pressControl('incidents.new');
      await app.pressControl('incidents.form.submit');
      await app.capture('incident-form-errors');
      await app.pressControl('incidents.categories.elevator', 'radio');
      await app.fillField('incidents.form.title', title);
      await app.fillField('incidents.form.description', description);
      await app.pressControl('incidents.photos.add');
      await app.capture('incident-photo-source');
      await app.pressControl('common.close');
      await addGalleryPhotos(app);
      await app.capture('incident-form');
      await app.pressControl('incidents.discard.action');
      await app.capture('incident-discard');
      await app.pressControl('common.cancel');
      await app.pressControl('common.back');
      await app.capture('incidents-draft');

      await app.pressControl('incidents.draft.continue');
      await app.setOffline(true);
      await app.capture('incident-form-offline');
      await app.setOffline(false);
      const heldUpload = holdRequest(app, /uploadIncidentPhoto/);
      await app.pressControl('incidents.form.submit');
      await app.capture('incident-form-uploading');
      await (await heldUpload).abort();
      await app.waitForText(app.t('incidents.form.retryHint'));
      await app.capture('incident-form-failed');
      await app.page.unrouteAll();
      await app.pressControl('incidents.form.submit');
      await app.page.getByTestId('incident-summary').waitFor();
      await app.capture('incident-submitted');
    },
  },
  {
    name: 'incidents-failures',
    async run(app) {
      const account = await createResidentAccount();
      const incident = buildIncident({
        residentId: account.resident.id,
        status: 'rejected',
        managerNote: 'Les volets sont une partie privative.',
        statusHistory: [{ status: 'rejected', changedAt: new Date('2027-01-05T11:00:00Z') }],
      });
      await writeDocuments({ incidents: [incident] });
      const heldList = holdRequest(app, LIST_REQUEST);
      await app.signIn(account);
      await app.openTab('Incidents');
      await app.capture('incidents-loading');

      await app.interceptRequests(LIST_REQUEST, (route) => route.abort());
      await (await heldList).abort();
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('incidents-needs-connection');

      await app.page.unrouteAll();
      await app.pressControl('common.retry');
      await openIncidentWithStatus(app, 'rejected');
      await app.capture('incident-detail-rejected');

      await app.pressControl('common.back');
      await deleteDocument(`incidents/${incident.id}`);
      await openIncidentWithStatus(app, 'rejected');
      await app.waitForText(app.t('common.errors.not_found'));
      await app.capture('incident-not-found');
    },
  },
];
