import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';

const ICON_BY_SOURCE = { camera: 'camera-outline', gallery: 'images-outline' };

/** Calls `onSelect(source)` after the sheet has closed, because iOS presents no picker before. */
export function PhotoSourceSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation();
  const selectedSource = useRef(null);

  function handlePress(source) {
    selectedSource.current = source;
    onClose();
  }

  function handleClosed() {
    const source = selectedSource.current;
    selectedSource.current = null;
    if (source) onSelect(source);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('incidents.photos.add')}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <RowGroup>
        {Object.entries(ICON_BY_SOURCE).map(([source, icon]) => (
          <ListRow
            key={source}
            aria-label={t(`incidents.photos.${source}`)}
            leading={<IconTile icon={icon} tone="gold" />}
            title={t(`incidents.photos.${source}`)}
            hasChevron
            onPress={() => handlePress(source)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
