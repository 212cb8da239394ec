import { InboxButton } from './InboxButton';
import { Page } from './Page';
import { TopBar } from './TopBar';

/** The frame of a tab. The other props are those of TopBar. */
export function TabScreen({ children, ...topBarProps }) {
  return (
    <Page>
      <TopBar trailing={<InboxButton />} {...topBarProps} />
      {children}
    </Page>
  );
}
