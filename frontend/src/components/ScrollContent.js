import { ScrollView } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { space } from '../theme/tokens';
import { ActionFooter } from './ActionFooter';
import { PullToRefresh } from './PullToRefresh';

/** The scrolling body of a screen, with pull to refresh and an optional `footer` of buttons. */
export function ScrollContent({ footer, isRefreshable = true, children }) {
  const contentStyle = useContentStyle(Boolean(footer));

  return (
    <>
      <ScrollView
        refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
        contentContainerStyle={[contentStyle, { gap: space.md }]}
      >
        {children}
      </ScrollView>
      {footer && <ActionFooter>{footer}</ActionFooter>}
    </>
  );
}
