import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessageKey } from '../../utils/requestErrors';

const UPLOAD_REFUSAL_REASONS = ['photo_invalid', 'photo_too_large', 'photo_quota_exceeded'];

/** `problem` is the `photoProblem` of the draft's status. */
export function PhotoProblemNotice({ problem }) {
  const { t } = useTranslation();
  const { links } = useServices();

  return (
    <Notice
      tone="warning"
      message={t(`incidents.photoProblems.${problem}`)}
      actionLabel={t('common.openSystemSettings')}
      onAction={problem === 'permission_denied' ? () => links.openSystemSettings() : undefined}
    />
  );
}

export function OfflineNotice({ isDraftSaved }) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={isDraftSaved ? t('common.errors.offline') : undefined}
      message={t(isDraftSaved ? 'incidents.form.draftKept' : 'common.errors.offline')}
    />
  );
}

export function SubmitErrorNotice({ error, photos }) {
  const { t } = useTranslation();
  if (UPLOAD_REFUSAL_REASONS.includes(error.reason)) {
    const photoIndex = photos.findIndex((photo) => photo.id === error.photoId);
    if (photoIndex === -1) return null;
    const message = t(`incidents.uploadRefusals.${error.reason}`, { number: photoIndex + 1 });
    return <Notice tone="danger" message={message} />;
  }

  // A create that the rules deny has the kind "not_found".
  const isRefused = error.kind === 'not_found' || error.kind === 'refused';
  return (
    <Notice
      tone="danger"
      title={t(isRefused ? 'common.errors.refused' : getErrorMessageKey(error))}
      message={t(isRefused ? 'common.contactManagerHint' : 'incidents.form.retryHint')}
    />
  );
}
