import { emailSchema } from '@dwira/domain';
import * as v from 'valibot';

const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Returns the first valid address in `text`, such as "Karim <karim@example.com>", or null. */
export function findEmailAddress(text) {
  const results = (text ?? '').split(/[\s,;<>]+/).map((word) => v.safeParse(emailSchema, word));
  return results.find((result) => result.success)?.output ?? null;
}

/** Mail clients print direction controls as boxes, and a line break would end a header. */
function encodeLine(text) {
  return encodeURIComponent(text.replace(DIRECTION_CONTROLS, '').replace(/\s+/g, ' ').trim());
}

/** Returns an RFC 6068 URL in which no argument can add a recipient or a header. */
export function createMailtoUrl({ address, subject, bodyLines }) {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const body = bodyLines.map(encodeLine).join('%0D%0A');
  return `mailto:${recipient}?subject=${encodeLine(subject)}&body=${body}`;
}
