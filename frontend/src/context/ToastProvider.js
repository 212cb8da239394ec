import { createContext, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/ui/Toast';

const TOAST_DURATION_MS = 4_000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, tone = 'success') => {
    setToast({ message, tone });
    // A "danger" notice announces itself.
    if (tone !== 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timerId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Returns `showToast(message, tone)`, where `tone` is "success" (the default) or "danger". */
export function useToast() {
  return use(ToastContext);
}
