import { formatPhoneNumber, getDialablePhoneNumber } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../context/ProfileContext';
import { createMailtoUrl, findEmailAddress } from '../utils/contactLinks';

/**
 * Returns the manager's `name`, `phone` and `email`. The last two are `{ text, url }`, or null when
 * the building has none; `url` is null when the stored text is unusable. `question`, an optional
 * `{ topic, itemLabel }`, prefills the email.
 */
export function useManagerContact(question) {
  const { t } = useTranslation();
  const { resident, unit, building } = useProfile();
  const phoneNumber = getDialablePhoneNumber(building.managerPhone);
  const address = findEmailAddress(building.managerEmail);

  const unitName = `${unit.label}, ${building.name}`;
  const message = {
    subject: question ? `${question.topic} – ${unitName}` : unitName,
    bodyLines: [
      t('contact.greeting'),
      '',
      ...(question ? [t('contact.itemLine', question), ''] : []),
      '',
      '',
      resident.fullName,
      unitName,
    ],
  };

  return {
    name: building.managerName.trim() || t('contact.unnamedManager'),
    phone: building.managerPhone && {
      text: formatPhoneNumber(building.managerPhone),
      url: phoneNumber && `tel:${phoneNumber}`,
    },
    email: building.managerEmail && {
      text: address ?? building.managerEmail,
      url: address && createMailtoUrl({ address, ...message }),
    },
  };
}
