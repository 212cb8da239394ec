import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StackScreen } from '../../components/StackScreen';
import { IconButton } from '../../components/ui/IconButton';
import { Skeleton } from '../../components/ui/Skeleton';
import { useDialog } from '../../context/DialogProvider';
import { useIncidentDraft } from '../../hooks/useIncidentDraft';
import { hasDraftContent } from '../../state/incidentDraftSchema';
import { IncidentForm } from './IncidentForm';

export function NewIncidentScreen() {
  const { t } = useTranslation();
  const draft = useIncidentDraft();

  return (
    <StackScreen title={t('incidents.new')} trailing={draft && <DiscardButton draft={draft} />}>
      {draft ? (
        <IncidentForm draft={draft} />
      ) : (
        <Skeleton blockHeights={[230, 76, 130]} rowCount={0} />
      )}
    </StackScreen>
  );
}

function DiscardButton({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useDialog();
  const hasContent = useStore(draft.store, hasDraftContent);
  const isBusy = useStore(
    draft.statusStore,
    (status) => status.progress !== null || status.isAddingPhotos,
  );
  if (!hasContent) return null;

  async function discardDraft() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('incidents.discard.title'),
      message: t('incidents.discard.message'),
      confirmLabel: t('incidents.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await draft.clearDraft();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('incidents.discard.action')}
      color="onNavy"
      isDisabled={isBusy}
      onPress={discardDraft}
    />
  );
}
