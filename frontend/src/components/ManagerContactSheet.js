import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useManagerContact } from '../hooks/useManagerContact';
import { CopyableRow } from './CopyableRow';
import { Button } from './ui/Button';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';
import { Notice } from './ui/Notice';
import { RowGroup } from './ui/RowGroup';
import { Sheet } from './ui/Sheet';

/** `question`, an optional `{ topic, itemLabel }`, heads the sheet and prefills the email. */
export function ManagerContactSheet({ question, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <Sheet title={question?.topic ?? t('contact.title')} {...sheetProps}>
      <ManagerContact question={question} />
    </Sheet>
  );
}

function ManagerContact({ question }) {
  const { t } = useTranslation();
  const { building } = useProfile();
  const { links } = useServices();
  const { name, phone, email } = useManagerContact(question);
  // A toast is hidden under the sheet's native modal, so a failure is shown inline.
  const [failureMessage, setFailureMessage] = useState(null);

  function openLink(url, messageOnFailure) {
    setFailureMessage(null);
    links.openUrl(url).catch(() => setFailureMessage(messageOnFailure));
  }

  return (
    <>
      {question && <Notice icon="chatbubble-ellipses-outline" message={question.itemLabel} />}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person-outline" tone="gold" />}
          title={name}
          subtitle={building.name}
        />
        {phone && (
          <CopyableRow
            label={t('contact.phone')}
            value={phone.text}
            isLeftToRight
            warning={!phone.url && t('contact.undialablePhone')}
          />
        )}
        {email && (
          <CopyableRow
            label={t('contact.email')}
            value={email.text}
            isLeftToRight
            warning={!email.url && t('contact.invalidEmail')}
          />
        )}
      </RowGroup>
      {!phone && !email && (
        <Notice
          tone="neutral"
          title={t('contact.noContactTitle')}
          message={t('contact.noContactHint')}
        />
      )}
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      {email?.url && (
        <Button
          label={t('contact.sendEmail')}
          icon="mail-outline"
          onPress={() => openLink(email.url, t('contact.emailFailed'))}
        />
      )}
      {phone?.url && (
        <Button
          label={t('contact.call')}
          icon="call-outline"
          variant={email?.url ? 'secondary' : 'primary'}
          onPress={() => openLink(phone.url, t('contact.callFailed'))}
        />
      )}
    </>
  );
}
