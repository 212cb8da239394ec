import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { AttachmentFailure } from './AttachmentFailure';

/**
 * Checks that the file at `url` exists, then opens it in the system viewer. It calls `onOpenImage`
 * instead for an image whose URL has no extension.
 */
export function DocumentAttachment({ url, onOpenImage }) {
  const { t } = useTranslation();
  const { expenses } = useServices();
  const openUrl = useOpenUrl();
  const typeRequest = useMutation({ mutationFn: () => expenses.fetchAttachmentType(url) });

  function openAttachment() {
    // A callback of `mutate` does not run after the resident has left the screen.
    typeRequest.mutate(undefined, {
      onSuccess: (mediaType) => (mediaType?.startsWith('image/') ? onOpenImage() : openUrl(url)),
    });
  }

  if (typeRequest.isError) return <AttachmentFailure onRetry={openAttachment} />;

  return (
    <Button
      icon="document-attach-outline"
      label={t('expenses.attachment.openDocument')}
      isBusy={typeRequest.isPending}
      onPress={openAttachment}
    />
  );
}
