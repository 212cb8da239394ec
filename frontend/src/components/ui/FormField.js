import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/**
 * A TextField bound to the field `name` of a react-hook-form `control`. The reason code of a
 * failed check is a key of the `common.validation` translations.
 */
export function FormField({ control, name, ...textFieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error && t(`common.validation.${error.message}`)}
      {...textFieldProps}
    />
  );
}
