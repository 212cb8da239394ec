import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useIsLocked } from '../../context/LockedContext';

/**
 * The Modal under every sheet, dialog and viewer. It hides while the app is locked, because a
 * native modal is above the lock screen. iOS cannot present a picker or another modal while this
 * one is closing: do that in `onClosed`.
 */
export function Overlay({ isVisible, onRequestClose, onClosed, children }) {
  const isLocked = useIsLocked();
  const navigation = use(NavigationContext);
  const wasVisible = useRef(isVisible);
  const reportClosed = useEffectEvent(() => onClosed?.());
  const requestClose = useEffectEvent(onRequestClose);

  // A push tap can open another screen, and a native modal would stay above it.
  useEffect(() => {
    if (!isVisible) return undefined;
    return navigation?.addListener('blur', () => requestClose());
  }, [isVisible, navigation]);

  // Android has no onDismiss event.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) reportClosed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isLocked ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
      onDismiss={isVisible ? undefined : onClosed}
    >
      <View collapsable={false} onAccessibilityEscape={onRequestClose} style={{ flex: 1 }}>
        {children}
      </View>
    </Modal>
  );
}
