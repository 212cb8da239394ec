import { useNavigation } from '@react-navigation/native';
import { Page } from './Page';
import { TopBar } from './TopBar';

/** The frame of a pushed screen. The other props are those of TopBar. */
export function StackScreen({ children, ...topBarProps }) {
  const navigation = useNavigation();

  return (
    <Page>
      <TopBar onBack={() => navigation.goBack()} {...topBarProps} />
      {children}
    </Page>
  );
}
