import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/ui/FormField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('signIn.email')}
      icon="mail-outline"
      isLeftToRight
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...fieldProps}
    />
  );
}
