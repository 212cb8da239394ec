import { useForm } from 'react-hook-form';
import * as v from 'valibot';

// Metro resolves @hookform/resolvers to CommonJS, which bundles valibot and react-hook-form twice.
function validateValues(schema, values) {
  const { success, output, issues } = v.safeParse(schema, values, { abortPipeEarly: true });
  if (success) return { values: output, errors: {} };
  const errors = issues.map((issue) => [v.getDotPath(issue), { message: issue.message }]);
  return { values: {}, errors: Object.fromEntries(errors) };
}

/** A react-hook-form form of flat fields. Its submit handler receives the output of `schema`. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({ defaultValues, resolver: (values) => validateValues(schema, values) });
}
