import { LOCALES } from '@dwira/domain';
import * as v from 'valibot';

export const APPEARANCES = ['automatic', 'light', 'dark'];

const formatVersion = v.fallback(v.literal(1), 1);
const optionalString = v.fallback(v.string(), null);
const optionalLocale = v.fallback(v.picklist(LOCALES), null);

export const settingsSchema = v.object({
  formatVersion,
  installationId: optionalString,
  appearance: v.fallback(v.picklist(APPEARANCES), 'automatic'),
  /** The language chosen on this device. It takes precedence over `residentLocale`. */
  chosenLocale: optionalLocale,
  /** The resident whose document has received `chosenLocale`. */
  chosenLocaleResidentId: optionalString,
  residentLocale: optionalLocale,
  /** The direction that the last reload requested, until it applies. */
  requestedDirection: v.fallback(v.picklist(['ltr', 'rtl']), null),
  hasAnsweredPushPrompt: v.fallback(v.boolean(), false),
});

export const sessionSchema = v.object({
  formatVersion,
  /** The owner of the stored data. It outlasts an expired session, and ends at sign-out. */
  account: v.fallback(
    v.object({ userId: v.string(), email: v.string(), residentId: v.string() }),
    null,
  ),
  isSignedIn: v.fallback(v.boolean(), false),
  /** Why the last session ended: a key of the `signIn.endReasons` translations. */
  endReason: optionalString,
  /** The navigation state to restore after a direction reload or an expired session. */
  savedRoute: v.fallback(v.looseObject({ routes: v.array(v.any()) }), null),
  /** The open invitation. It is stored because a direction reload does not repeat its link. */
  invitationToken: optionalString,
});

export const signInAttemptsSchema = v.object({
  formatVersion,
  failureCount: v.fallback(v.number(), 0),
  /** Epoch milliseconds at which the last wait began. */
  blockedAt: v.fallback(v.number(), null),
});
