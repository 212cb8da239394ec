import { useTranslation } from 'react-i18next';
import { FormContent } from '../../components/FormContent';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { joinSchema } from '../../utils/passwordSchemas';
import { getErrorMessageKey } from '../../utils/requestErrors';
import { InvitationCard } from './InvitationCard';
import { NewPasswordFields } from './NewPasswordFields';

/** `acceptance` is the result of useAcceptInvitation. */
export function JoinForm({ invitation, acceptance }) {
  const { t } = useTranslation();
  const { error, isPending } = acceptance;
  const form = useValidatedForm(joinSchema, { newPassword: '', repeatedPassword: '' });
  const submit = form.handleSubmit(({ newPassword }) => {
    if (!isPending) acceptance.mutate({ email: invitation.email, password: newPassword });
  });
  const isInProgress = error?.reason === 'invitation_in_progress';

  return (
    <FormContent
      footer={
        <>
          {error && (
            <Notice
              tone="danger"
              message={t(
                isInProgress ? 'account.invitation.inProgress' : getErrorMessageKey(error),
              )}
            />
          )}
          <Button label={t('account.invitation.submit')} isBusy={isPending} onPress={submit} />
        </>
      }
    >
      <InvitationCard invitation={invitation} />
      <AppText color="secondary">{t('account.invitation.instructions')}</AppText>
      <NewPasswordFields form={form} onSubmit={submit} />
    </FormContent>
  );
}
