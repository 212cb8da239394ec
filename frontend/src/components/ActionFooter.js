import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeProvider';
import { space } from '../theme/tokens';

/** The bar of buttons at the bottom of a screen. */
export function ActionFooter({ children, onLayout }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = space.md + (hasTabBar ? 0 : insets.bottom);

  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: {
      gap: space.sm,
      paddingTop: space.md,
      paddingHorizontal: space.lg,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
