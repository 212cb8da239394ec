import { useRef } from 'react';
import { useRefresh } from '../hooks/useRefresh';
import { useSharePdf } from '../hooks/useSharePdf';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

/** A footer button that shares the result of `fetchPdfDocument`, or shows `failureMessage`. */
export function SharePdfButton({ label, dialogTitle, failureMessage, fetchPdfDocument }) {
  const { mutateAsync, isPending, isError } = useSharePdf(fetchPdfDocument, dialogTitle);
  const { refresh } = useRefresh();
  // isPending renders asynchronously, so a second tap can arrive before the button is busy.
  const isSharingRef = useRef(false);

  async function shareDocument() {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    try {
      await mutateAsync();
    } catch (error) {
      // A refusal means that the screen is stale: the payment was reversed, for example.
      if (error.kind === 'refused') refresh();
    }
    isSharingRef.current = false;
  }

  return (
    <>
      {isError && <Notice tone="danger" message={failureMessage} />}
      <Button label={label} icon="download-outline" isBusy={isPending} onPress={shareDocument} />
    </>
  );
}
