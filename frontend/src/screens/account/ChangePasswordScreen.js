import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../components/FormContent';
import { StackScreen } from '../../components/StackScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastProvider';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { changePasswordSchema } from '../../utils/passwordSchemas';
import { getErrorMessageKey } from '../../utils/requestErrors';
import { NewPasswordFields } from './NewPasswordFields';

const isWrongPassword = (error) => error.kind === 'invalid_credentials';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const showToast = useToast();
  const form = useValidatedForm(changePasswordSchema, {
    currentPassword: '',
    newPassword: '',
    repeatedPassword: '',
  });

  const { mutate, error, isPending } = useMutation({
    mutationFn: account.changePassword,
    onSuccess: () => showToast(t('account.password.changed')),
    onError(requestError) {
      if (!isWrongPassword(requestError)) return;
      form.setError('currentPassword', { message: 'password_incorrect' }, { shouldFocus: true });
    },
  });
  const submit = form.handleSubmit((passwords) => {
    if (!isPending) mutate(passwords, { onSuccess: () => navigation.goBack() });
  });

  return (
    <StackScreen title={t('account.password.title')}>
      <FormContent
        footer={
          <>
            {error && !isWrongPassword(error) && (
              <Notice tone="danger" message={t(getErrorMessageKey(error))} />
            )}
            <Button label={t('account.password.submit')} isBusy={isPending} onPress={submit} />
          </>
        }
      >
        <AppText color="secondary">{t('account.password.instructions')}</AppText>
        <FormField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          icon="key-outline"
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordFields form={form} onSubmit={submit} />
      </FormContent>
    </StackScreen>
  );
}
