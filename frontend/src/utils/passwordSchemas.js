import { currentPasswordSchema, newPasswordSchema } from '@dwira/domain';
import * as v from 'valibot';

function createPasswordFormSchema(otherEntries) {
  return v.pipe(
    v.object({ ...otherEntries, newPassword: newPasswordSchema, repeatedPassword: v.string() }),
    v.forward(
      v.partialCheck(
        [['newPassword'], ['repeatedPassword']],
        ({ newPassword, repeatedPassword }) => newPassword === repeatedPassword,
        'password_mismatch',
      ),
      ['repeatedPassword'],
    ),
  );
}

export const joinSchema = createPasswordFormSchema({});

export const changePasswordSchema = createPasswordFormSchema({
  currentPassword: currentPasswordSchema,
});
