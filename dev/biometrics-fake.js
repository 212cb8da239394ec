/**
 * A prompt returns the next queued result, else the prompt handler's ("success" by default).
 * With nothing queued and biometrics unavailable it returns "password_required", as a phone does.
 */
export function createBiometricsFake() {
  let availability = { isAvailable: false, kind: 'fingerprint' };
  let handlePrompt = () => 'success';
  const queuedResults = [];
  const prompts = [];

  return {
    getAvailability: async () => availability,
    async authenticate(prompt) {
      prompts.push(prompt);
      if (queuedResults.length > 0) {
        return queuedResults.shift();
      }
      return availability.isAvailable ? handlePrompt(prompt) : 'password_required';
    },

    prompts,
    setAvailability({ isAvailable, kind = 'fingerprint' }) {
      availability = { isAvailable, kind };
    },
    /** Each of `results` is a result of `authenticate`, or a promise of one. */
    queueResults(...results) {
      queuedResults.push(...results);
    },
    setPromptHandler(handler) {
      handlePrompt = handler;
    },
  };
}
