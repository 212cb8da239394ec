import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports its dismissal. iOS does, and Android does not.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent, useRef } = require('react');
  const { Platform, View } = require('react-native');

  function Modal({ visible, onDismiss, onRequestClose, children }) {
    const wasVisible = useRef(visible);
    const reportDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (Platform.OS === 'ios' && wasVisible.current && !visible) reportDismissal();
      wasVisible.current = visible;
    }, [visible]);
    return (
      visible && (
        <View testID="modal" onRequestClose={onRequestClose}>
          {children}
        </View>
      )
    );
  }
  return { __esModule: true, default: Modal };
});
