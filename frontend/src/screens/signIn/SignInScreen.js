import { currentPasswordSchema, emailSchema } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';
import { Page } from '../../components/Page';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Notice } from '../../components/ui/Notice';
import { TextButton } from '../../components/ui/TextButton';
import { useSessionState } from '../../context/AppStateContext';
import { useTheme } from '../../context/ThemeProvider';
import { useOpenPrivacyNotice } from '../../hooks/useOpenPrivacyNotice';
import { usePasswordSignIn } from '../../hooks/usePasswordSignIn';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { size, space } from '../../theme/tokens';
import { EmailField } from './EmailField';
import { SignInHero } from './SignInHero';
import { SignInNotice } from './SignInNotice';

const credentialsSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

/** The distance from the password field to the bottom of the Sign in button. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const { signIn, remainingSeconds } = usePasswordSignIn();
  const lastEmail = useSessionState((state) => state.account?.email ?? '');
  const { control, handleSubmit, setFocus, getValues } = useValidatedForm(credentialsSchema, {
    email: lastEmail,
    password: '',
  });
  const isBlocked = remainingSeconds > 0;

  const submit = handleSubmit((credentials) => {
    if (!isBlocked && !signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <Page>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <SignInHero />
        <View style={styles.form}>
          <AppText role="heading" variant="headline">
            {t('signIn.title')}
          </AppText>
          <SignInNotice error={signIn.error} remainingSeconds={remainingSeconds} />
          <EmailField
            control={control}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            control={control}
            name="password"
            label={t('signIn.password')}
            icon="lock-closed-outline"
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            style={styles.forgotButton}
          />
          <Button
            label={t('signIn.submit')}
            isBusy={signIn.isPending}
            isDisabled={isBlocked}
            onPress={submit}
          />
          <Button
            label={t('signIn.haveInvitation')}
            icon="mail-open-outline"
            variant="secondary"
            onPress={() => navigation.navigate('PasteInvitation')}
          />
          <Notice message={t('signIn.residentsOnly')} />
          <TextButton
            role="link"
            label={t('common.privacyNotice')}
            color="secondary"
            isUnderlined
            onPress={openPrivacyNotice}
            style={styles.privacyButton}
          />
        </View>
      </KeyboardAwareScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    gap: space.md,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    paddingHorizontal: space.xxl,
  },
  forgotButton: { alignSelf: 'flex-end', marginVertical: -space.sm },
  privacyButton: { alignSelf: 'center', marginTop: -space.sm },
});
