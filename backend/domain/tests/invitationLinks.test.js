import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { extractInvitationToken, invitationTokenSchema } from '../index.js';

const TOKEN = '-Zk3_x9Qm2LrT8vYb1NcWe4Hs-';
const LINK = `https://app.example.com/invite/${TOKEN}`;

describe('extractInvitationToken', () => {
  test.each([
    ['an https link', LINK],
    ['an app link', `dwira://invite/${TOKEN}`],
    ['a link under a path prefix', `http://127.0.0.1:5001/demo/servePublicPages/invite/${TOKEN}`],
    ['a link inside a message', `Bonjour Salma,\nvoici votre lien : ${LINK}\nCordialement`],
    ['a link with a final full stop', `${LINK}.`],
    ['a link with a query and a fragment', `${LINK}?lang=ar#top`],
    ['a link with direction marks', `رابط الدعوة: \u202A${LINK.replace('Qm', 'Q\u200Em')}\u202C`],
    ['a link after an incomplete one', `https://app.example.com/invite/Zk3… ${LINK}`],
    ['a link wrapped in a redirect', `https://scan.example/?url=${encodeURIComponent(LINK)}&a=1`],
    ['a bare token', TOKEN],
    ['a bare token with marks and a full stop', ` \u200F${TOKEN}.\n`],
  ])('finds the token in %s', (_description, pastedText) => {
    expect(extractInvitationToken(pastedText)).toBe(TOKEN);
  });

  test.each([
    ['empty text', ''],
    ['a sentence', 'please send me the invitation link again'],
    ['another link', `https://app.example.com/privacy/${TOKEN}`],
    ['a truncated link', LINK.slice(0, -10)],
    ['an oversized token', `dwira://invite/${'a'.repeat(257)}`],
  ])('returns null for %s', (_description, pastedText) => {
    expect(extractInvitationToken(pastedText)).toBeNull();
  });
});

describe('invitationTokenSchema', () => {
  test.each([
    ['a document path', `${TOKEN}/child/document`],
    ['a reserved Firestore id', `__${TOKEN}__`],
    ['a number', 42],
  ])('refuses %s with invitation_invalid', (_description, token) => {
    expect(() => v.parse(invitationTokenSchema, token)).toThrow('invitation_invalid');
  });
});
