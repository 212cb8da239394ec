import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';

/** A row that opens a screen or a sheet. `value` is the current choice. */
export function SettingsRow({ icon, iconTone, value, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={iconTone} />}
      titleVariant="body"
      trailing={
        value && (
          <AppText variant="secondary" color="muted">
            {value}
          </AppText>
        )
      }
      hasChevron
      {...rowProps}
    />
  );
}
