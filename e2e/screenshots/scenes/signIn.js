export const scenes = [
  {
    name: 'sign-in',
    async run(app) {
      await app.waitForText(app.t('signIn.tagline'));
      await app.capture('sign-in');

      await app.pressControl('signIn.submit');
      await app.capture('sign-in-empty-fields');

      const wrongLogin = { ...app.login, password: 'wrong-password' };
      await app.submitSignIn(wrongLogin);
      await app.waitForText(app.t('common.errors.invalid_credentials'));
      await app.capture('sign-in-wrong-password');

      await app.interceptRequests(/signInWithPassword/, (route) =>
        route.fulfill({
          status: 400,
          headers: { 'access-control-allow-origin': '*' },
          json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } },
        }),
      );
      await app.submitSignIn(wrongLogin);
      await app.capture('sign-in-wait');

      await app.pressControl('signIn.forgotPassword');
      await app.capture('forgot-password');
      await app.pressControl('signIn.reset.submit');
      await app.waitForText(app.t('signIn.reset.sentTitle'));
      await app.capture('forgot-password-sent');
    },
  },
];
