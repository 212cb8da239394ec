import { createResidentAccount } from '../../../dev/testing/emulatorData.js';

function createContactScene(name, building) {
  return {
    name,
    async run(app) {
      const account = await createResidentAccount({ building, resident: { locale: app.locale } });
      await app.signIn(account);
      await app.openTab('Settings');
      await app.capture(`${name}-settings`);
      await app.pressText(account.building.managerName);
      await app.capture(name);
    },
  };
}

export const scenes = [
  createContactScene('contact-complete', { managerEmail: 'karim.alaoui@example.com' }),
  createContactScene('contact-unusable', { managerPhone: '06 12 34', managerEmail: 'karim@' }),
  createContactScene('contact-missing', { managerPhone: null, managerEmail: null }),
];
