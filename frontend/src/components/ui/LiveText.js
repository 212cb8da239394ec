import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/**
 * Text that a screen reader announces when it changes, and also when it appears if `isAlert`.
 * `aria-live` has no effect on Text, and none on iOS.
 */
export function LiveText({ isAlert, children, ...textProps }) {
  const message = String(children);
  const lastMessage = useRef(isAlert ? null : message);

  useEffect(() => {
    if (message !== lastMessage.current) AccessibilityInfo.announceForAccessibility(message);
    lastMessage.current = message;
  }, [message]);

  return (
    <AppText role={isAlert ? 'alert' : undefined} {...textProps}>
      {children}
    </AppText>
  );
}
