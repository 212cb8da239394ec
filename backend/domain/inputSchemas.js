import * as v from 'valibot';
import { INCIDENT_CATEGORIES } from './enums.js';
import {
  MAX_EMAIL_LENGTH,
  MAX_INCIDENT_DESCRIPTION_LENGTH,
  MAX_INCIDENT_TITLE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_INCIDENT_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits.js';
import { LOCALES } from './locales.js';

// The message of each check is a reason code. A form translates it, and a callable returns it
// as `details.reason`.

/** Whitespace, zero-width characters and direction marks, which pasted text often contains. */
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export const emailSchema = v.pipe(
  v.string('email_required'),
  v.transform(removeInvisibleCharacters),
  v.toLowerCase(),
  v.nonEmpty('email_required'),
  v.maxLength(MAX_EMAIL_LENGTH, 'email_invalid'),
  v.rfcEmail('email_invalid'),
);

export const currentPasswordSchema = v.pipe(
  v.string('password_required'),
  v.nonEmpty('password_required'),
);

export const newPasswordSchema = v.pipe(
  v.string('password_required'),
  v.minLength(MIN_PASSWORD_LENGTH, 'password_too_short'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'password_too_long'),
);

export const localeSchema = v.picklist(LOCALES, 'locale_invalid');

export const incidentInputSchema = v.object({
  category: v.picklist(INCIDENT_CATEGORIES, 'category_required'),
  title: v.pipe(
    v.string(),
    v.transform((title) => title.replace(/\s+/g, ' ').trim()),
    v.minLength(MIN_INCIDENT_TITLE_LENGTH, 'title_too_short'),
    v.check((title) => removeInvisibleCharacters(title) !== '', 'title_too_short'),
    v.maxLength(MAX_INCIDENT_TITLE_LENGTH, 'title_too_long'),
  ),
  description: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(MAX_INCIDENT_DESCRIPTION_LENGTH, 'description_too_long'),
  ),
});
