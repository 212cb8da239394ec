export const scenes = [
  {
    name: 'lock',
    search: '?biometrics=fingerprint',
    async run(app) {
      await app.submitSignIn(app.login);
      await app.findControl('lock.optIn.accept').waitFor();
      await app.capture('lock-opt-in');

      app.page.once('dialog', (prompt) => prompt.accept());
      await app.pressControl('lock.optIn.accept');
      await app.openTab('Settings');
      await app.scrollDown();
      await app.capture('lock-settings');

      // Playwright dismisses the preview's prompt, which fails it.
      await app.page.reload();
      await app.waitForText(app.t('lock.title'));
      await app.capture('lock-failed-prompt');

      await app.pressControl('lock.usePassword');
      await app.waitForText(app.t('signIn.endReasons.password_required'));
      await app.capture('lock-password');
    },
  },
];
