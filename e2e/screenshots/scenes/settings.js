export const scenes = [
  {
    name: 'settings',
    async run(app) {
      await app.signIn(app.login);
      await app.openTab('Settings');
      await app.capture('settings');

      await app.pressText(app.t('common.language'));
      await app.capture('settings-language');
      await app.page.keyboard.press('Escape');

      await app.scrollDown();
      await app.capture('settings-scrolled');
      await app.pressControl('common.signOut.action');
      await app.capture('settings-sign-out');
    },
  },
];
