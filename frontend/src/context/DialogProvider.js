import { createContext, use, useCallback, useState } from 'react';
import { Dialog } from '../components/ui/Dialog';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    (options) =>
      new Promise((resolve) => {
        setRequest({ options, resolve, isVisible: true, isConfirmed: false });
      }),
    [],
  );

  return (
    <DialogContext value={confirm}>
      {children}
      {request && (
        <Dialog
          {...request.options}
          isVisible={request.isVisible}
          onAnswer={(isConfirmed) => setRequest({ ...request, isVisible: false, isConfirmed })}
          onClosed={() => request.resolve(request.isConfirmed)}
        />
      )}
    </DialogContext>
  );
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, icon, isDestructive })`, which
 * resolves to the answer after the dialog has closed.
 */
export function useDialog() {
  return use(DialogContext);
}
