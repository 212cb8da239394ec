import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from '../hooks/useContentStyle';
import { space } from '../theme/tokens';
import { ActionFooter } from './ActionFooter';

/** The body of a form. The focused field and the `footer` stay above the keyboard. */
export function FormContent({ footer, children }) {
  const contentStyle = useContentStyle(true);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, { gap: space.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ActionFooter>
      </KeyboardStickyView>
    </>
  );
}
