import { RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { useRefresh } from '../hooks/useRefresh';

/** On Android, ScrollView passes its content and style to this element as props. */
export function PullToRefresh(scrollViewProps) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.goldIcon}
      colors={[colors.goldIcon]}
      progressBackgroundColor={colors.card}
      {...scrollViewProps}
    />
  );
}
