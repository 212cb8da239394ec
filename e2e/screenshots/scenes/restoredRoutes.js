// These screens open from a loaded ledger, so only a restored route or a push shows them without one.

const CHARGES_REQUEST = /"collectionId":"charges"/;

const ROUTE_BY_IMAGE_NAME = {
  statement: { name: 'Statement' },
  'how-to-pay': { name: 'HowToPay' },
  'payment-detail': { name: 'PaymentDetail', params: { paymentId: 'uncached' } },
  'charge-detail': { name: 'ChargeDetail', params: { chargeId: 'uncached' } },
};

/** Runs in the page. */
function saveRoute(route) {
  const session = JSON.parse(localStorage.getItem('dwira.session'));
  const savedRoute = { index: 1, routes: [{ name: 'Tabs' }, route] };
  localStorage.setItem('dwira.session', JSON.stringify({ ...session, savedRoute }));
}

export const scenes = [
  {
    name: 'restored-routes',
    async run(app) {
      await app.interceptRequests(CHARGES_REQUEST, (request) => request.abort());
      await app.submitSignIn(app.login);
      await app.waitForText(app.t('common.errors.offline'));

      for (const [imageName, route] of Object.entries(ROUTE_BY_IMAGE_NAME)) {
        const heldRequests = [];
        await app.interceptRequests(CHARGES_REQUEST, (request) => heldRequests.push(request));
        await app.page.evaluate(saveRoute, route);
        await app.page.reload();
        await app.findControl('common.back').waitFor();
        await app.capture(`${imageName}-loading`);

        await Promise.all(heldRequests.map((request) => request.abort()));
        await app.waitForText(app.t('common.errors.offline'));
        await app.capture(`${imageName}-needs-connection`);
      }
    },
  },
];
