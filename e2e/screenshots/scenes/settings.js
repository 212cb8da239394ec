export const scenes = [
  {
    name: 'settings',
    async run(app) {
      await app.signIn(app.login);
      await app.openTab('Settings');
      await app.capture('settings');

      await app.page.getByRole('button', { name: app.t('common.language') }).click();
      await app.capture('settings-language');
      await app.findControl('common.close').click({ position: { x: 10, y: 10 } });

      await app.scrollDown();
      await app.capture('settings-scrolled');
      await app.pressControl('common.signOut.action');
      await app.capture('settings-sign-out');
    },
  },
];
