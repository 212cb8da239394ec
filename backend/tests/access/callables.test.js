import * as v from 'valibot';
import { expect, test } from 'vitest';
import { parseArguments } from '../../services/callables.js';

const ARGUMENT_SCHEMAS = {
  token: v.pipe(v.string(), v.trim(), v.maxLength(8, 'token_too_long')),
};

test('the result has the transformed arguments and no undeclared one', () => {
  const result = parseArguments(ARGUMENT_SCHEMAS, { token: ' abc ', residentId: 'other' });

  expect(result).toEqual({ token: 'abc' });
});

test.each([
  [null, 'argument_missing'],
  ['text', 'argument_missing'],
  [{}, 'argument_missing'],
  [{ token: 7 }, 'argument_invalid'],
  [{ token: 'abcdefghi' }, 'token_too_long'],
])('data %j is refused with reason %s', (data, reason) => {
  expect(() => parseArguments(ARGUMENT_SCHEMAS, data)).toThrow(
    expect.objectContaining({ code: 'invalid-argument', details: { reason } }),
  );
});

test('the message names the argument and omits its value', () => {
  expect(() => parseArguments(ARGUMENT_SCHEMAS, { token: ['secret'] })).toThrow(
    /^token: argument_invalid$/,
  );
});
