import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerContactSheet } from './ManagerContactSheet';
import { Button } from './ui/Button';

/** `itemType` is "charge", "payment", "expense" or "incident". `itemLabel` identifies the item. */
export function AskManagerButton({ itemType, itemLabel }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t('contact.askManager')}
        icon="chatbubble-ellipses-outline"
        variant="secondary"
        onPress={() => setIsSheetVisible(true)}
      />
      <ManagerContactSheet
        question={{ topic: t(`contact.topics.${itemType}`), itemLabel }}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
