import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoViewer } from '../../components/PhotoViewer';
import { LiveText } from '../../components/ui/LiveText';
import { Icon } from '../../components/ui/Icon';
import { useIncidentPhotos } from '../../hooks/useIncidents';
import { PhotoTile, PhotoTileRow } from './PhotoTile';

/** The thumbnails of a submitted incident. A failed one loads again at the next `attemptTime`. */
export function IncidentPhotos({ photoUrls }) {
  const { t } = useTranslation();
  const { sources, isReady, attemptTime, retry } = useIncidentPhotos(photoUrls);
  const fullSources = useMemo(() => sources.map((source) => source.full), [sources]);
  const [viewerIndex, setViewerIndex] = useState(null);
  const [failedAttemptByUrl, setFailedAttemptByUrl] = useState({});
  const hasFailed = (url) => failedAttemptByUrl[url] === attemptTime;

  function renderTile(url, index) {
    const number = index + 1;
    if (hasFailed(url)) {
      return (
        <PhotoTile key={index} label={t('incidents.photos.reload', { number })} onPress={retry}>
          <Icon name="refresh" size={22} color="secondary" />
        </PhotoTile>
      );
    }
    return (
      <PhotoTile
        key={index}
        label={t('incidents.photos.view', { number })}
        source={isReady ? sources[index].thumbnail : null}
        isDisabled={!isReady}
        onError={() => setFailedAttemptByUrl((attempts) => ({ ...attempts, [url]: attemptTime }))}
        onPress={() => setViewerIndex(index)}
      />
    );
  }

  return (
    <>
      <PhotoTileRow>{photoUrls.map(renderTile)}</PhotoTileRow>
      {photoUrls.some(hasFailed) && (
        <LiveText isAlert variant="secondary" tone="warning">
          {t('incidents.photos.loadFailed')}
        </LiveText>
      )}
      <PhotoViewer
        sources={fullSources}
        initialIndex={viewerIndex ?? 0}
        isVisible={viewerIndex !== null}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}
