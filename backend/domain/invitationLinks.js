import * as v from 'valibot';
import { removeInvisibleCharacters } from './inputSchemas.js';

/** 22 base64url characters hold 128 bits. Firestore reserves the ids of the form `__…__`. */
const TOKEN_PATTERN = /^(?!__.*__$)[\w-]{22,256}$/;

/** A mail scanner that wraps a link in a redirect percent-encodes its slashes. */
const LINK_PATTERN = /(?:\/|%2F)invite(?:\/|%2F)([\w-]+)/gi;
const BARE_TOKEN_PATTERN = /^[^\w-]*([\w-]+)[^\w-]*$/g;

export const invitationTokenSchema = v.pipe(
  v.string('invitation_invalid'),
  v.regex(TOKEN_PATTERN, 'invitation_invalid'),
);

/** Returns the token of the first invitation link in `pastedText`, a bare token, or null. */
export function extractInvitationToken(pastedText) {
  const text = pastedText.split(/\s+/).map(removeInvisibleCharacters).join(' ');
  const matches = [...text.matchAll(LINK_PATTERN), ...text.matchAll(BARE_TOKEN_PATTERN)];
  const candidates = matches.map((match) => match[1]);
  return candidates.find((candidate) => v.is(invitationTokenSchema, candidate)) ?? null;
}
