import { useTranslation } from 'react-i18next';
import { useSession } from '../context/AppStateContext';
import { useDialog } from '../context/DialogProvider';

/** Returns a function that signs out after a confirmation. */
export function useConfirmSignOut() {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useDialog();

  return async () => {
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title: t('common.signOut.title'),
      message: t('common.signOut.message'),
      confirmLabel: t('common.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  };
}
