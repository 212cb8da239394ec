import { extractInvitationToken } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormContent } from '../../components/FormContent';
import { StackScreen } from '../../components/StackScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Notice } from '../../components/ui/Notice';
import { useAppStores } from '../../context/AppStateContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/** The field holds the pasted text, and its output is the token. */
const pasteSchema = v.object({
  token: v.pipe(
    v.string(),
    v.transform(extractInvitationToken),
    v.string('invitation_link_missing'),
  ),
});

export function PasteInvitationScreen({ navigation }) {
  const { t } = useTranslation();
  const { sessionStore } = useAppStores();
  const { control, handleSubmit } = useValidatedForm(pasteSchema, { token: '' });
  const submit = handleSubmit(({ token }) => {
    sessionStore.updateState({ invitationToken: token });
    navigation.popTo('SignIn');
  });

  return (
    <StackScreen title={t('signIn.haveInvitation')}>
      <FormContent footer={<Button label={t('account.paste.submit')} onPress={submit} />}>
        <AppText color="secondary">{t('account.paste.instructions')}</AppText>
        <FormField
          control={control}
          name="token"
          label={t('account.paste.label')}
          isLeftToRight
          multiline
          inputMode="url"
          returnKeyType="go"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={submit}
        />
        <Notice message={t('account.paste.noLink')} />
      </FormContent>
    </StackScreen>
  );
}
