import { View } from 'react-native';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';

export function SettingsSection({ title, children }) {
  return (
    <View>
      <SectionTitle title={title} isSubtle />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
