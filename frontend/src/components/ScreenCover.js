import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { LockedContext, useIsLocked } from '../context/LockedContext';
import { useTheme } from '../context/ThemeProvider';

/**
 * On Android a Modal is a window of its own, so the back button and a hardware keyboard cannot
 * reach the screens beneath. iOS cannot present one while a sheet is closing.
 */
function CoverWindow({ onBackPress, children }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (Platform.OS !== 'android') return <View style={StyleSheet.absoluteFill}>{children}</View>;
  return (
    <Modal visible statusBarTranslucent navigationBarTranslucent onRequestClose={onBackPress}>
      {children}
    </Modal>
  );
}

/**
 * While `isCovered`, keeps `children` mounted but hidden from sight, touch and screen readers, and
 * shows the optional `cover` instead. An outer ScreenCover takes precedence over an inner one.
 */
export function ScreenCover({ isCovered, cover, onBackPress, children }) {
  const { colors } = useTheme();
  const hasOuterCover = useIsLocked();

  return (
    <View style={[styles.fill, { backgroundColor: colors.header }]}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.hidden]}
      >
        <LockedContext value={isCovered || hasOuterCover}>{children}</LockedContext>
      </View>
      {isCovered && cover && !hasOuterCover && (
        <CoverWindow onBackPress={onBackPress}>{cover}</CoverWindow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would discard the native views, and their scroll positions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
