import {
  incidentInputSchema,
  isolateLeftToRight,
  MAX_INCIDENT_DESCRIPTION_LENGTH,
  MAX_INCIDENT_TITLE_LENGTH,
} from '@dwira/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { FormContent } from '../../components/FormContent';
import { TextField } from '../../components/ui/TextField';
import { useFormats } from '../../hooks/useFormats';
import { useSubmitIncident } from '../../hooks/useSubmitIncident';
import { CategoryPicker } from './CategoryPicker';
import { DraftPhotos } from './DraftPhotos';
import { SubmitFooter } from './SubmitFooter';

/** The draft's store is the only state of the fields, so what is shown is what is stored and sent. */
export function IncidentForm({ draft }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormats();
  const values = useStore(draft.store);
  const isSubmitting = useStore(draft.statusStore, (status) => status.progress !== null);
  const submission = useSubmitIncident(draft);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const descriptionInput = useRef(null);
  const { issues = [] } = v.safeParse(incidentInputSchema, values);

  /** An exceeded limit shows at once. The other errors wait for a submission attempt. */
  function getErrorMessage(fieldName) {
    const issue = issues.find(
      ({ path, type }) => path[0].key === fieldName && (areErrorsShown || type === 'max_length'),
    );
    return issue && t(`common.validation.${issue.message}`);
  }

  /** The input has no `maxLength`, which would cut pasted text without a message. */
  function getTextFieldProps(fieldName, maxLength) {
    const value = values[fieldName];
    return {
      label: t(`incidents.form.${fieldName}`),
      placeholder: t(`incidents.form.${fieldName}Placeholder`),
      value,
      counter: isolateLeftToRight(`${formatInteger(value.length)} / ${formatInteger(maxLength)}`),
      errorMessage: getErrorMessage(fieldName),
      readOnly: isSubmitting,
      onChangeText: (text) => draft.updateDraft({ [fieldName]: text }),
    };
  }

  function handleSubmit() {
    Keyboard.dismiss();
    draft.statusStore.setState({ photoProblem: null });
    setAreErrorsShown(issues.length > 0);
    if (issues.length === 0) submission.submit();
  }

  return (
    <FormContent
      footer={
        <SubmitFooter
          draft={draft}
          submitError={submission.error}
          hasFieldError={areErrorsShown && issues.length > 0}
          onSubmit={handleSubmit}
        />
      }
    >
      <CategoryPicker
        selectedCategory={values.category}
        errorMessage={getErrorMessage('category')}
        isDisabled={isSubmitting}
        onSelect={(category) => draft.updateDraft({ category })}
      />
      <TextField
        {...getTextFieldProps('title', MAX_INCIDENT_TITLE_LENGTH)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionInput.current.focus()}
      />
      <TextField
        {...getTextFieldProps('description', MAX_INCIDENT_DESCRIPTION_LENGTH)}
        ref={descriptionInput}
        multiline
      />
      <DraftPhotos draft={draft} isDisabled={isSubmitting} />
    </FormContent>
  );
}
