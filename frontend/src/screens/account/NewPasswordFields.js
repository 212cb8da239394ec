import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/ui/FormField';

const FIELD_PROPS = { icon: 'lock-closed-outline', isPassword: true, autoComplete: 'new-password' };

/** The `newPassword` and `repeatedPassword` fields of `form`, a result of useForm. */
export function NewPasswordFields({ form, onSubmit }) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        {...FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('account.password.hint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
      />
      <FormField
        {...FIELD_PROPS}
        control={form.control}
        name="repeatedPassword"
        label={t('account.password.repeated')}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
