import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme/tokens';

/**
 * Returns the `contentContainerStyle` of a page: the gutter, and clearance from the home
 * indicator unless a tab bar or a footer already provides it.
 */
export function useContentStyle(hasFooter) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    padding: space.lg,
    paddingBottom: space.lg + (hasTabBar || hasFooter ? 0 : insets.bottom),
  };
}
