import { emailSchema, isolateLeftToRight } from '@dwira/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormContent } from '../../components/FormContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { StateMessage } from '../../components/ui/StateMessage';
import { useLocale } from '../../context/LocaleProvider';
import { useServices } from '../../context/ServicesContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getErrorMessageKey } from '../../utils/requestErrors';
import { EmailField } from './EmailField';

const resetSchema = v.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const locale = useLocale();
  const sendReset = useMutation({ mutationFn: auth.sendPasswordReset });
  const { control, handleSubmit } = useValidatedForm(resetSchema, { email: route.params.email });
  const submit = handleSubmit(({ email }) => sendReset.mutate({ email, locale }));

  return (
    <StackScreen title={t('signIn.reset.title')}>
      {sendReset.isSuccess ? (
        <ScrollContent isRefreshable={false}>
          <StateMessage
            icon="mail-unread-outline"
            tone="success"
            title={t('signIn.reset.sentTitle')}
            hint={t('signIn.reset.sentHint', {
              email: isolateLeftToRight(sendReset.variables.email),
            })}
            actionLabel={t('signIn.reset.backToSignIn')}
            onAction={() => navigation.goBack()}
          />
        </ScrollContent>
      ) : (
        <FormContent
          footer={
            <Button
              label={t('signIn.reset.submit')}
              isBusy={sendReset.isPending}
              onPress={submit}
            />
          }
        >
          <AppText color="secondary">{t('signIn.reset.instructions')}</AppText>
          <EmailField control={control} returnKeyType="send" onSubmitEditing={submit} />
          {sendReset.error && (
            <Notice tone="danger" message={t(getErrorMessageKey(sendReset.error))} />
          )}
        </FormContent>
      )}
    </StackScreen>
  );
}
