import { DialogProvider } from './DialogProvider';
import { ToastProvider } from './ToastProvider';

/** The resident's screens have an instance of their own, which the lock screen covers. */
export function FeedbackProviders({ children }) {
  return (
    <DialogProvider>
      <ToastProvider>{children}</ToastProvider>
    </DialogProvider>
  );
}
