import { calendarDateSchema, monthSchema } from '@dwira/domain';

function assertParameter(isValid, parameterName, requirement, value) {
  if (isValid) return;
  throw new RangeError(
    `${parameterName} must be ${requirement}, received ${JSON.stringify(value)}`,
  );
}

function matchesSchema(schema, value) {
  return !schema['~standard'].validate(value).issues;
}

export function assertPositiveInteger(parameterName, value) {
  assertParameter(Number.isSafeInteger(value) && value > 0, parameterName, 'an integer > 0', value);
}

export function assertNonZeroInteger(parameterName, value) {
  const isValid = Number.isSafeInteger(value) && value !== 0;
  assertParameter(isValid, parameterName, 'a non-zero integer', value);
}

export function assertDate(parameterName, value) {
  const isValid = matchesSchema(calendarDateSchema, value);
  assertParameter(isValid, parameterName, 'a calendar date as YYYY-MM-DD', value);
}

export function assertMonth(parameterName, value) {
  assertParameter(matchesSchema(monthSchema, value), parameterName, 'a month as YYYY-MM', value);
}

export function assertOneOf(parameterName, value, allowedValues) {
  const requirement = `one of ${allowedValues.join(', ')}`;
  assertParameter(allowedValues.includes(value), parameterName, requirement, value);
}

export function assertText(parameterName, value) {
  assertParameter(Boolean(value?.trim()), parameterName, 'non-blank text', value);
}
