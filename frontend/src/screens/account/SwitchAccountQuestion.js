import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { InvitationCard } from './InvitationCard';

/** It does not name the signed-in resident, whose screens may be locked. */
export function SwitchAccountQuestion({ invitation, isBusy, onConfirm, onCancel }) {
  const { t } = useTranslation();

  return (
    <ScrollContent
      isRefreshable={false}
      footer={
        <>
          <Button label={t('account.switch.confirm')} isBusy={isBusy} onPress={onConfirm} />
          <Button
            label={t('account.switch.cancel')}
            variant="secondary"
            isDisabled={isBusy}
            onPress={onCancel}
          />
        </>
      }
    >
      <Notice
        tone="warning"
        icon="swap-horizontal-outline"
        title={t('account.switch.title')}
        message={`${t('account.switch.hint')} ${t('common.signOut.message')}`}
      />
      <InvitationCard invitation={invitation} />
    </ScrollContent>
  );
}
