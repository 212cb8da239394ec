import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  currentPasswordSchema,
  emailSchema,
  incidentInputSchema,
  localeSchema,
  newPasswordSchema,
} from '../inputSchemas.js';

function getFirstReason(schema, input) {
  return v.safeParse(schema, input).issues?.[0].message;
}

describe('email', () => {
  test.each([
    [' Salma@Example.com ', 'salma@example.com'],
    ['\u200Fsalma@example.com\u200B', 'salma@example.com'],
    ["o'neil+b12@example.co.ma", "o'neil+b12@example.co.ma"],
  ])('%j becomes %s', (input, expected) => {
    expect(v.parse(emailSchema, input)).toBe(expected);
  });

  test.each([
    ['a blank value', 'email_required', '  '],
    ['a value without a domain', 'email_invalid', 'salma@'],
    ['a value of 255 characters', 'email_invalid', `${'a'.repeat(243)}@example.com`],
  ])('%s gives %s', (_, reason, input) => {
    expect(getFirstReason(emailSchema, input)).toBe(reason);
  });
});

describe('password', () => {
  test.each([
    [7, 'password_too_short'],
    [8, undefined],
    [128, undefined],
    [129, 'password_too_long'],
  ])('a new one of %d characters gives reason %s', (length, reason) => {
    expect(getFirstReason(newPasswordSchema, 'a'.repeat(length))).toBe(reason);
  });

  test('spaces are kept', () => {
    expect(v.parse(newPasswordSchema, ' two words ')).toBe(' two words ');
  });

  test('the current one is required', () => {
    expect(getFirstReason(currentPasswordSchema, '')).toBe('password_required');
  });
});

test('an unsupported locale gives locale_invalid', () => {
  expect(getFirstReason(localeSchema, 'de')).toBe('locale_invalid');
});

describe('incident', () => {
  const VALID_INPUT = { category: 'elevator', title: 'Elevator stopped', description: '' };

  test.each(['<b>Leak</b>', '💧💧 Fuite', 'المصعد معطل', 'abc', 'a'.repeat(80)])(
    'the title %s is kept as typed',
    (title) => {
      expect(v.parse(incidentInputSchema, { ...VALID_INPUT, title }).title).toBe(title);
    },
  );

  test('whitespace in a title becomes single spaces', () => {
    const input = { ...VALID_INPUT, title: ' Water \n leak ' };

    expect(v.parse(incidentInputSchema, input).title).toBe('Water leak');
  });

  test('a description keeps its inner line breaks', () => {
    const input = { ...VALID_INPUT, description: 'Block B\nFloor 3\n' };

    expect(v.parse(incidentInputSchema, input).description).toBe('Block B\nFloor 3');
  });

  test.each([
    ['no category', 'category_required', { category: null }],
    ['a title of two characters', 'title_too_short', { title: 'ab' }],
    ['a title of three spaces', 'title_too_short', { title: '   ' }],
    ['a title of zero-width characters', 'title_too_short', { title: '\u200B\u200F\u200B' }],
    ['a title of 81 characters', 'title_too_long', { title: 'a'.repeat(81) }],
    ['a description of 1,001', 'description_too_long', { description: 'a'.repeat(1001) }],
  ])('%s gives %s', (_, reason, overrides) => {
    expect(getFirstReason(incidentInputSchema, { ...VALID_INPUT, ...overrides })).toBe(reason);
  });
});
