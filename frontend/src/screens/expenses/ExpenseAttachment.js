import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../context/ServicesContext';
import { parseAttachment } from '../../utils/attachments';
import { DocumentAttachment } from './DocumentAttachment';
import { ImageAttachment } from './ImageAttachment';

export function ExpenseAttachment({ attachmentUrl }) {
  const { t } = useTranslation();
  const { config } = useServices();

  if (attachmentUrl === null) {
    return <Notice tone="neutral" icon="attach" message={t('expenses.attachment.none')} />;
  }

  const attachment = parseAttachment(attachmentUrl, config.attachmentProtocols);
  if (attachment === null) {
    return (
      <Notice
        tone="warning"
        title={t('expenses.attachment.brokenTitle')}
        message={t('expenses.attachment.blockedHint')}
      />
    );
  }

  return <AllowedAttachment key={attachment.url} {...attachment} />;
}

function AllowedAttachment({ url, isImage }) {
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const source = useMemo(() => ({ uri: url }), [url]);
  const openViewer = () => setIsViewerVisible(true);

  return (
    <>
      {isImage ? (
        <ImageAttachment source={source} onPress={openViewer} />
      ) : (
        <DocumentAttachment url={url} onOpenImage={openViewer} />
      )}
      <PhotoViewer
        sources={[source]}
        isVisible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </>
  );
}
