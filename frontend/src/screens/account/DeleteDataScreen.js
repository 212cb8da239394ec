import { addDaysToDate, ERASURE_DELAY_DAYS } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useDialog } from '../../context/DialogProvider';
import { useFormats } from '../../hooks/useFormats';
import { useRequestDataDeletion } from '../../hooks/useRequestDataDeletion';
import { getErrorMessageKey } from '../../utils/requestErrors';

const ICON_BY_ERASED_ITEM = {
  contactDetails: 'person-outline',
  notifications: 'notifications-outline',
  incidentContent: 'images-outline',
};
const ICON_BY_RETAINED_ITEM = { ledger: 'receipt-outline', incidentStatus: 'construct-outline' };

function DataSection({ title, iconByItem, tone }) {
  const { t } = useTranslation();

  return (
    <View>
      <SectionTitle title={title} />
      <RowGroup>
        {Object.entries(iconByItem).map(([item, icon]) => (
          <ListRow
            key={item}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`account.deletion.items.${item}`)}
            titleVariant="body"
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const confirm = useDialog();
  const { formatDate } = useFormats();
  const { mutate: requestDeletion, error, isPending } = useRequestDataDeletion();
  const erasureDate = addDaysToDate(useBusinessDate(), ERASURE_DELAY_DAYS);

  async function confirmAndRequestDeletion() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { date: formatDate(erasureDate, 'full') }),
      confirmLabel: t('account.deletion.title'),
      isDestructive: true,
    });
    if (isConfirmed) requestDeletion();
  }

  return (
    <StackScreen title={t('account.deletion.title')}>
      <ScrollContent
        isRefreshable={false}
        footer={
          <>
            {error && <Notice tone="danger" message={t(getErrorMessageKey(error))} />}
            <Button
              label={t('account.deletion.submit')}
              icon="trash-outline"
              variant="danger"
              isBusy={isPending}
              onPress={confirmAndRequestDeletion}
            />
          </>
        }
      >
        <Notice
          tone="warning"
          title={t('account.deletion.accessTitle')}
          message={t('account.deletion.accessMessage')}
        />
        <DataSection
          title={t('account.deletion.erased', { count: ERASURE_DELAY_DAYS })}
          iconByItem={ICON_BY_ERASED_ITEM}
          tone="danger"
        />
        <DataSection title={t('account.deletion.retained')} iconByItem={ICON_BY_RETAINED_ITEM} />
        <Notice message={t('account.deletion.debtNotice')} />
      </ScrollContent>
    </StackScreen>
  );
}
